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
import { getProductFields, PRODUCTS } from './catalog';
import { DEALERS, getDealerFields } from './dealers';
import { ORDERS } from './orderFixtures';

const MAX_LOW_STOCK_COUNT = 1000;
const FULFILLED_ORDER = ORDERS.find(({ status }) => status === 'fulfilled');

const buildItem = (dealer, product, qtyOnHand, reorderLevel) => ({
  ...getDealerFields(dealer),
  ...getProductFields(product),
  qtyOnHand,
  reorderLevel,
  lowStock: qtyOnHand <= reorderLevel,
});

const INVENTORY = [
  buildItem(DEALERS[0], PRODUCTS[0], 5, 2),
  buildItem(DEALERS[1], PRODUCTS[2], 2, 2),
  buildItem(DEALERS[0], PRODUCTS[1], 14, 4),
  buildItem(DEALERS[1], PRODUCTS[1], 0, 3),
].map((item, index) => ({ ...item, id: buildId(6, index), updatedAt: FIXTURE_TIMESTAMP }));

const MOVEMENT_DEFAULTS = {
  inventoryItemId: INVENTORY[0].id,
  orderId: null,
  orderNumber: null,
  counterpartDealerId: null,
  counterpartDealerName: null,
  note: null,
  adminId: null,
  adminName: 'Alex Rivera',
  createdAt: FIXTURE_TIMESTAMP,
};

const STOCK_MOVEMENTS = [
  {
    delta: -2,
    qtyAfter: 5,
    reason: 'sale',
    orderId: FULFILLED_ORDER.id,
    orderNumber: FULFILLED_ORDER.number,
  },
  { delta: 7, qtyAfter: 7, reason: 'restock', note: 'Spring delivery' },
].map((movement, index) => ({ ...MOVEMENT_DEFAULTS, id: buildId(61, index), ...movement }));

function adjustStock({ tables, id, body: { delta, ...movement } }) {
  requireFields({ delta }, ['delta']);
  const item = findRecord(tables.inventory, id);
  const qtyAfter = item.qtyOnHand + delta;
  if (qtyAfter < 0) {
    const message = `Insufficient stock: ${item.qtyOnHand} available`;
    throw createFieldProblem('delta', message, 'insufficient_stock');
  }
  insertRecord(tables.stockMovements, {
    ...MOVEMENT_DEFAULTS,
    ...movement,
    inventoryItemId: id,
    delta,
    qtyAfter,
  });
  const lowStock = qtyAfter <= item.reorderLevel;
  return updateRecord(tables.inventory, id, { qtyOnHand: qtyAfter, lowStock });
}

export const inventoryResource = {
  fixtures: { inventory: INVENTORY, stockMovements: STOCK_MOVEMENTS },
  routes: {
    'GET /inventory': ({ tables, params }) => {
      const matches = filterRecords(tables.inventory, params, {
        searchFields: ['productName', 'sku'],
        filterFields: ['dealerId', 'productId'],
      });
      const lowStockCount = matches.filter(({ lowStock }) => lowStock).length;
      return replyPage(filterRecords(matches, params, { filterFields: ['lowStock'] }), params, {
        lowStockCount: Math.min(lowStockCount, MAX_LOW_STOCK_COUNT),
      });
    },
    'POST /inventory': ({ tables, body }) => {
      requireFields(body, ['dealerId', 'productId', 'qtyOnHand', 'reorderLevel']);
      const dealer = findRecord(tables.dealers, body.dealerId);
      const product = findRecord(tables.products, body.productId);
      const item = buildItem(dealer, product, body.qtyOnHand, body.reorderLevel);
      return replyCreated(insertRecord(tables.inventory, item));
    },
    'GET /inventory/{id}': ({ tables, id }) => findRecord(tables.inventory, id),
    'PUT /inventory/{id}': ({ tables, id, body }) => updateRecord(tables.inventory, id, body),
    'POST /inventory/{id}/adjust': adjustStock,
    'GET /inventory/{id}/movements': ({ tables, id, params }) =>
      replyPage(
        tables.stockMovements.filter(({ inventoryItemId }) => inventoryItemId === id),
        params,
      ),
  },
};
