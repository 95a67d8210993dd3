import { replyPage } from '../responses';
import { buildZeroTotals, CURRENT_DATE } from '../tables';
import { getProductFields, PRODUCTS } from './catalog';
import { DEALERS, getDealerFields } from './dealers';

const [NORTHGATE, HARBOUR] = DEALERS.map(getDealerFields);
const E_BIKE = getProductFields(PRODUCTS[1]);

const buildSales = (subtotal, taxTotal, salesTotal) => ({ subtotal, taxTotal, salesTotal });

const buildAgeing = (notDue, overdue1To30, overdue31To60, balance) => ({
  notDue,
  overdue1To30,
  overdue31To60,
  overdue61To90: '0.00',
  overdueOver90: '0.00',
  balance,
});

const NETWORK_SALES = buildSales('76343.22', '13741.78', '90085.00');

const DEALER_SALES = {
  mainField: 'salesTotal',
  totals: { orderCount: 58, ...NETWORK_SALES },
  rows: [
    {
      ...NORTHGATE,
      ...buildSales('40855.93', '7354.07', '48210.00'),
      orderCount: 30,
      avgOrderValue: '1607.00',
      attainmentPct: '107.13',
    },
    {
      ...HARBOUR,
      ...buildSales('35487.29', '6387.71', '41875.00'),
      orderCount: 28,
      avgOrderValue: '1495.54',
      attainmentPct: null,
    },
  ],
};

const PRODUCT_SALES = {
  mainField: 'salesTotal',
  totals: { qty: 55, ...NETWORK_SALES },
  rows: [{ ...E_BIKE, qty: 55, ...NETWORK_SALES }],
};

const STOCK = { qty: 12, stockValue: '16800.00' };
const DEALER_VALUATION = {
  mainField: 'stockValue',
  totals: STOCK,
  rows: [{ ...NORTHGATE, ...STOCK }],
};
const PRODUCT_VALUATION = {
  ...DEALER_VALUATION,
  rows: [{ ...E_BIKE, ...STOCK, unitPrice: '1400.00' }],
};

const RECEIVABLES = {
  mainField: 'balance',
  totals: buildAgeing('23030.00', '1540.00', '9320.00', '33890.00'),
  rows: [
    { ...NORTHGATE, ...buildAgeing('23030.00', '0.00', '9320.00', '32350.00') },
    { ...HARBOUR, ...buildAgeing('0.00', '1540.00', '0.00', '1540.00') },
  ],
};

const getName = (row) => row.productName ?? row.dealerName;

function sortRows(rows, sort) {
  const field = sort.replace('-', '');
  const sortedRows = [...rows].sort((left, right) =>
    field === 'name' ? getName(left).localeCompare(getName(right)) : left[field] - right[field],
  );
  return sort.startsWith('-') ? sortedRows.reverse() : sortedRows;
}

/** The figures are the same for every period and dealer. Without dealers, a report is empty. */
function replyReport({ mainField, totals, rows: fixtureRows }, { tables, params }) {
  const { to = CURRENT_DATE, from = `${to.slice(0, 8)}01`, sort = `-${mainField}` } = params;
  const rows = tables.dealers.length > 0 ? fixtureRows : [];
  const chart = rows.map((row) => ({
    id: row.productId ?? row.dealerId,
    name: getName(row),
    value: row[mainField],
  }));
  return replyPage(sortRows(rows, sort), params, {
    from,
    to,
    totals: rows.length > 0 ? totals : buildZeroTotals(totals),
    rowCount: rows.length,
    chart,
  });
}

export const reportsResource = {
  routes: {
    'GET /reports/sales-by-dealer': (request) => replyReport(DEALER_SALES, request),
    'GET /reports/sales-by-product': (request) => replyReport(PRODUCT_SALES, request),
    'GET /reports/inventory-valuation': (request) =>
      replyReport(request.params.dealerId ? PRODUCT_VALUATION : DEALER_VALUATION, request),
    'GET /reports/outstanding-receivables': (request) => replyReport(RECEIVABLES, request),
  },
};
