import { filterRecords } from '../tables';

const GROUP_SIZE = 5;

const SEARCH_FIELDS_BY_TABLE = {
  dealers: ['name', 'code'],
  products: ['name', 'sku'],
  customers: ['name', 'phone'],
  orders: ['number'],
  invoices: ['number', 'externalNumber'],
};

export const searchResource = {
  routes: {
    'GET /search': ({ tables, params }) =>
      Object.fromEntries(
        Object.entries(SEARCH_FIELDS_BY_TABLE).map(([name, searchFields]) => [
          name,
          filterRecords(tables[name], params, { searchFields }).slice(0, GROUP_SIZE),
        ]),
      ),
  },
};
