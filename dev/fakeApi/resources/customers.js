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
import { DEALERS } from './dealers';

const [NORTHGATE, HARBOUR, WESTBROOK] = DEALERS;

const getDealerFields = ({ id, name, code }) => ({
  dealerId: id,
  dealerName: name,
  dealerCode: code,
});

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

function readCustomer({ dealers }, body) {
  requireFields(body, ['dealerId', 'name', 'phone']);
  const dealerFields = getDealerFields(findRecord(dealers, body.dealerId));
  return { ...body, ...dealerFields, email: body.email || null, city: body.city || null };
}

export const customersResource = {
  createTables: () => ({ customers: CUSTOMERS }),
  routes: {
    'GET /customers': ({ tables, params }) => {
      const fields = { searchFields: ['name', 'phone', 'email'], filterFields: ['dealerId'] };
      return replyPage(filterRecords(tables.customers, params, fields), params);
    },
    'POST /customers': ({ tables, body }) =>
      replyCreated(
        insertRecord(tables.customers, { ...readCustomer(tables, body), hasOrders: false }),
      ),
    'GET /customers/{id}': ({ tables, id }) => findRecord(tables.customers, id),
    'PUT /customers/{id}': ({ tables, id, body }) =>
      updateRecord(tables.customers, id, readCustomer(tables, body)),
  },
};
