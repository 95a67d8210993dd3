import { createFieldProblem, replyCreated, replyPage } from '../responses';
import {
  buildId,
  filterRecords,
  findRecord,
  FIXTURE_TIMESTAMP,
  insertRecord,
  requireFields,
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

function validateDealer({ dealers }, body, id) {
  requireFields(body, REQUIRED_FIELDS);
  if (dealers.some((dealer) => dealer.code === body.code && dealer.id !== id)) {
    throw createFieldProblem('code', 'Another dealer already uses this code.', 'duplicate');
  }
}

export const dealersResource = {
  createTables: () => ({ dealers: DEALERS }),
  routes: {
    'GET /dealers': ({ tables, params }) => {
      const matches = filterRecords(tables.dealers, params, {
        searchFields: ['name', 'code'],
        filterFields: ['region', 'overCreditLimit'],
      });
      const active = matches.filter(({ status }) => status === 'active').length;
      const counts = { all: matches.length, active, suspended: matches.length - active };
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
    'GET /regions': ({ tables }) => ({
      items: [...new Set(tables.dealers.map(({ region }) => region))],
    }),
  },
};
