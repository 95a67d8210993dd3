import { replyCreated, replyPage } from '../responses';
import {
  buildId,
  CURRENT_DATE,
  filterRecords,
  findRecord,
  FIXTURE_TIMESTAMP,
  insertRecord,
  listDistinctValues,
  requireFields,
  requireUniqueField,
  updateRecord,
} from '../tables';

export const TEMPORARY_PASSWORD = 'k7mq-x4td-9wre';

const REQUIRED_FIELDS = ['name', 'code', 'city', 'region', 'email', 'phone', 'creditLimit'];

const DEFAULTS = {
  authUid: buildId(2, 100),
  phone: '0113 496 0000',
  creditLimit: '30000.00',
  salesTargetMonthly: '45000.00',
  status: 'active',
  hasPassword: true,
  monthSales: '0.00',
  unpaidBalance: '0.00',
  overCreditLimit: false,
  overCreditLimitBy: '0.00',
  createdAt: FIXTURE_TIMESTAMP,
  updatedAt: FIXTURE_TIMESTAMP,
};

export const DEALERS = [
  {
    code: 'NRT01',
    name: 'Northgate Cycles',
    city: 'Leeds',
    region: 'North',
    monthSales: '48210.00',
    unpaidBalance: '32350.00',
    overCreditLimit: true,
    overCreditLimitBy: '2350.00',
  },
  {
    code: 'HBR02',
    name: 'Harbour Wheels',
    city: 'Bristol',
    region: 'West',
    monthSales: '41875.00',
  },
  { code: 'WST09', name: 'Westbrook Sports', city: 'Cardiff', region: 'West', status: 'suspended' },
].map((dealer, index) => ({
  ...DEFAULTS,
  id: buildId(3, index),
  email: `${dealer.city.toLowerCase()}@example.com`,
  ...dealer,
}));

/** The fields by which another record refers to a dealer. */
export const getDealerFields = ({ id, code, name }) => ({
  dealerId: id,
  dealerCode: code,
  dealerName: name,
});

export const STATEMENT_INVOICE = { id: buildId(44, 0), number: 'INV-000871' };

const STATEMENT_ENTRIES = [
  { date: '2027-03-04', type: 'invoice', amount: '4350.00', balance: '34350.00' },
  {
    date: '2027-03-18',
    type: 'payment',
    method: 'cheque',
    reference: '004417',
    amount: '-2000.00',
    balance: '32350.00',
  },
].map((entry, index) => ({
  id: buildId(91, index),
  invoiceId: STATEMENT_INVOICE.id,
  invoiceNumber: STATEMENT_INVOICE.number,
  method: null,
  reference: null,
  ...entry,
}));

function getPerformance({ monthSales, salesTargetMonthly }, { from, to }) {
  const hasSales = to === CURRENT_DATE && Number(monthSales) > 0;
  const attainmentPct = hasSales ? '107.13' : '0.00';
  return {
    from,
    to,
    salesTotal: hasSales ? monthSales : '0.00',
    orderCount: hasSales ? 30 : 0,
    avgOrderValue: hasSales ? '1607.00' : '0.00',
    salesTargetMonthly,
    attainmentPct: Number(salesTargetMonthly) > 0 ? attainmentPct : null,
  };
}

function getStatement({ code, name, unpaidBalance }, params) {
  const hasBalance = Number(unpaidBalance) > 0;
  return replyPage(hasBalance ? STATEMENT_ENTRIES : [], params, {
    from: params.from,
    to: params.to,
    dealerCode: code,
    dealerName: name,
    openingBalance: hasBalance ? '30000.00' : '0.00',
    closingBalance: unpaidBalance,
  });
}

function validateDealer({ dealers }, body, id) {
  requireFields(body, REQUIRED_FIELDS);
  requireUniqueField(dealers, id, body, 'code', 'Another dealer already uses this code.');
}

export const dealersResource = {
  fixtures: { dealers: DEALERS },
  routes: {
    'GET /dealers': ({ tables, params }) => {
      const matches = filterRecords(tables.dealers, params, {
        searchFields: ['name', 'code'],
        filterFields: ['region', 'overCreditLimit'],
      });
      const activeCount = matches.filter(({ status }) => status === 'active').length;
      const counts = {
        all: matches.length,
        active: activeCount,
        suspended: matches.length - activeCount,
      };
      return replyPage(filterRecords(matches, params, { filterFields: ['status'] }), params, {
        counts,
      });
    },
    'POST /dealers': ({ tables, body }) => {
      validateDealer(tables, body);
      const dealer = insertRecord(tables.dealers, { ...DEFAULTS, ...body });
      return replyCreated({ ...dealer, temporaryPassword: TEMPORARY_PASSWORD });
    },
    'GET /dealers/{id}': ({ tables, id }) => findRecord(tables.dealers, id),
    'PUT /dealers/{id}': ({ tables, id, body }) => {
      validateDealer(tables, body, id);
      return updateRecord(tables.dealers, id, body);
    },
    'POST /dealers/{id}/reset-password': ({ tables, id }) => ({
      ...Object.assign(findRecord(tables.dealers, id), { hasPassword: true }),
      temporaryPassword: TEMPORARY_PASSWORD,
    }),
    'GET /dealers/{id}/performance': ({ tables, id, params }) =>
      getPerformance(findRecord(tables.dealers, id), params),
    'GET /dealers/{id}/statement': ({ tables, id, params }) =>
      getStatement(findRecord(tables.dealers, id), params),
    'GET /regions': ({ tables }) => ({ items: listDistinctValues(tables.dealers, 'region') }),
  },
};
