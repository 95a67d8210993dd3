/**
 * A report has a `mainColumn`, which is always shown, and `detailColumns`, of which one is shown
 * at a time. `getRoute(record, dealer)` returns the route name and params that a row opens.
 */
import {
  getDealerSalesReport,
  getProductSalesReport,
  getReceivablesReport,
  getValuationReport,
} from '../../api/reports';
import { UNPAID_STATUSES } from '../../utils/invoices';

/** `formatter` names a function of useNumberFormat. */
const defineColumn = (field, label, formatter = 'formatMoney') => ({ field, label, formatter });

const SALES_COLUMN = defineColumn('salesTotal', 'Sales');
const TAX_COLUMNS = [defineColumn('subtotal', 'Subtotal'), defineColumn('taxTotal', 'Tax')];
const UNITS_COLUMN = defineColumn('qty', 'Units', 'formatNumber');

const DEALER_ROWS = {
  noun: 'dealer',
  nameLabel: 'Dealer',
  getRecord: (row) => ({ id: row.dealerId, name: row.dealerName, code: row.dealerCode }),
};
const PRODUCT_ROWS = {
  noun: 'product',
  nameLabel: 'Product',
  getRecord: (row) => ({ id: row.productId, name: row.productName, code: row.sku }),
};

const DEALER_VALUATION = {
  ...DEALER_ROWS,
  label: 'Inventory valuation',
  note: 'Stock on hand, before tax, at current prices.',
  emptyTitle: 'No stock on this day',
  isSnapshot: true,
  buildRequest: getValuationReport,
  mainColumn: defineColumn('stockValue', 'Value'),
  detailColumns: [UNITS_COLUMN],
  getRoute: (dealer) => ['InventoryList', { dealer }],
};

const PRODUCT_VALUATION = {
  ...DEALER_VALUATION,
  ...PRODUCT_ROWS,
  detailColumns: [UNITS_COLUMN, defineColumn('unitPrice', 'Unit price')],
  getRoute: (product, dealer) => ['InventoryList', { dealer, product }],
};

const REPORTS = {
  'sales-by-dealer': {
    ...DEALER_ROWS,
    label: 'Sales by dealer',
    note: 'Fulfilled orders, with tax. Attainment is a share of the monthly target.',
    emptyTitle: 'No dealers to compare',
    isRanking: true,
    buildRequest: getDealerSalesReport,
    mainColumn: SALES_COLUMN,
    detailColumns: [
      defineColumn('orderCount', 'Orders', 'formatNumber'),
      defineColumn('attainmentPct', 'Attainment', 'formatPercentage'),
      defineColumn('avgOrderValue', 'Average'),
      ...TAX_COLUMNS,
    ],
    getRoute: (dealer) => ['DealerDetail', { dealerId: dealer.id }],
  },
  'sales-by-product': {
    ...PRODUCT_ROWS,
    label: 'Sales by product',
    note: 'Fulfilled orders, with tax.',
    emptyTitle: 'No sales in this period',
    buildRequest: getProductSalesReport,
    mainColumn: SALES_COLUMN,
    detailColumns: [UNITS_COLUMN, ...TAX_COLUMNS],
    getRoute: (product) => ['ProductForm', { productId: product.id }],
  },
  'inventory-valuation': DEALER_VALUATION,
  'outstanding-receivables': {
    ...DEALER_ROWS,
    label: 'Outstanding receivables',
    note: 'Unpaid invoices, however old, by days overdue.',
    emptyTitle: 'Nothing owed on this day',
    isSnapshot: true,
    buildRequest: getReceivablesReport,
    mainColumn: defineColumn('balance', 'Balance'),
    detailColumns: [
      defineColumn('notDue', 'Not due'),
      defineColumn('overdue1To30', '1–30 days'),
      defineColumn('overdue31To60', '31–60 days'),
      defineColumn('overdue61To90', '61–90 days'),
      defineColumn('overdueOver90', 'Over 90 days'),
    ],
    getRoute: (dealer) => ['InvoiceList', { dealer, status: UNPAID_STATUSES }],
  },
};

export const REPORT_OPTIONS = Object.entries(REPORTS).map(([value, { label }]) => ({
  value,
  label,
}));

/** The valuation of one dealer has a row for each product. */
export const getReportDefinition = (type, dealer) =>
  dealer && REPORTS[type] === DEALER_VALUATION ? PRODUCT_VALUATION : REPORTS[type];
