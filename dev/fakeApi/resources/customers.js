import { replyCreated, replyPage } from '../responses';
import {
  buildId,
  filterRecords,
  findRecord,
  FIXTURE_TIMESTAMP,
  insertRecord,
  requireFields,
  updateRecord,
} from '../tables';
import { DEALERS, getDealerFields } from './dealers';

const [NORTHGATE, HARBOUR, WESTBROOK] = DEALERS;

export const CUSTOMERS = [
  { name: 'Priya Nair', dealer: HARBOUR },
  { name: 'Tom Okafor', dealer: NORTHGATE, email: 'tom@example.com', city: 'Leeds' },
  { name: 'Zoë Müller', dealer: NORTHGATE },
  { name: 'Owen Price', dealer: WESTBROOK, hasOrders: false },
].map(({ dealer, ...customer }, index) => ({
  id: buildId(20, index),
  ...getDealerFields(dealer),
  phone: `0113 496 012${index + 2}`,
  email: null,
  city: null,
  hasOrders: true,
  createdAt: FIXTURE_TIMESTAMP,
  updatedAt: FIXTURE_TIMESTAMP,
  ...customer,
}));

function buildCustomerValues({ dealers }, body) {
  requireFields(body, ['dealerId', 'name', 'phone']);
  const dealerFields = getDealerFields(findRecord(dealers, body.dealerId));
  return { ...body, ...dealerFields, email: body.email || null, city: body.city || null };
}

const attachDealerStatus = ({ dealers }, customer) => ({
  ...customer,
  dealerStatus: findRecord(dealers, customer.dealerId).status,
});

export const customersResource = {
  fixtures: { customers: CUSTOMERS },
  routes: {
    'GET /customers': ({ tables, params }) => {
      const fields = { searchFields: ['name', 'phone', 'email'], filterFields: ['dealerId'] };
      const matches = filterRecords(tables.customers, params, fields);
      return replyPage(
        matches.map((customer) => attachDealerStatus(tables, customer)),
        params,
      );
    },
    'POST /customers': ({ tables, body }) => {
      const values = { ...buildCustomerValues(tables, body), hasOrders: false };
      return replyCreated(attachDealerStatus(tables, insertRecord(tables.customers, values)));
    },
    'GET /customers/{id}': ({ tables, id }) =>
      attachDealerStatus(tables, findRecord(tables.customers, id)),
    'PUT /customers/{id}': ({ tables, id, body }) => {
      const values = buildCustomerValues(tables, body);
      return attachDealerStatus(tables, updateRecord(tables.customers, id, values));
    },
  },
};
