import { createFieldProblem, replyCreated, replyPage } from '../responses';
import {
  CURRENT_DATE,
  filterRecords,
  findRecord,
  FIXTURE_TIMESTAMP,
  insertRecord,
  requireFields,
  updateRecord,
} from '../tables';
import { getOrderInvoiceValues, INVOICE_DEFAULTS } from './billingFixtures';
import {
  ALLOWED_TRANSITIONS,
  assignLineIds,
  getCustomerFields,
  HELMET_LINE,
  ORDER_DEFAULTS,
  ORDERS,
  TOTALS,
} from './orderFixtures';

function listOrders({ tables, params }) {
  const { dateField = 'createdAt', from = '0001', to = '9999', sort } = params;
  const dayField = dateField === 'createdAt' ? 'createdOn' : dateField;
  const direction = sort === 'date' ? 1 : -1;
  const matches = filterRecords(tables.orders, params, {
    searchFields: ['number', 'customerName'],
    filterFields: ['type', 'status', 'dealerId', 'customerId'],
  })
    .filter((order) => order[dayField] && order[dayField] >= from && order[dayField] <= to)
    .sort((left, right) => direction * left[dayField].localeCompare(right[dayField]));
  return replyPage(matches, params);
}

function resolveLines({ products, orders }, lines) {
  const storedLines = orders.flatMap((order) => order.lines);
  return lines.map(({ productId, qty, unitPrice }) => {
    const storedLine = storedLines.find((line) => line.productId === productId);
    const product = storedLine ?? findRecord(products, productId);
    return {
      ...HELMET_LINE,
      productId,
      productName: product.productName ?? product.name,
      qty,
      unitPrice: unitPrice || product.unitPrice,
    };
  });
}

function buildOrderValues(tables, body) {
  requireFields(body, ['dealerId', 'customerId']);
  if (body.lines.length === 0) throw createFieldProblem('lines', 'Add at least one item.');
  return {
    ...body,
    ...getCustomerFields(findRecord(tables.customers, body.customerId)),
    lines: resolveLines(tables, body.lines),
  };
}

function checkStock({ lines }) {
  const index = lines.findIndex((line) => line.qty > line.qtyOnHand);
  if (index < 0) return;
  const message = `Insufficient stock: ${lines[index].qtyOnHand} available`;
  throw createFieldProblem(`lines.${index}.qty`, message, 'insufficient_stock');
}

/** Issues the invoice of `order`, and returns the fields by which the order refers to it. */
function insertInvoice({ invoices }, order) {
  const { id, number } = insertRecord(invoices, {
    ...INVOICE_DEFAULTS,
    ...getOrderInvoiceValues(order),
    number: 'INV-000912',
    status: 'issued',
    balance: order.total,
  });
  return { invoiceId: id, invoiceNumber: number };
}

function transitionOrder({ tables, id, body }) {
  const isFulfilment = body.status === 'fulfilled';
  if (isFulfilment) checkStock(findRecord(tables.orders, id));
  const changesByStatus = {
    confirmed: { confirmedAt: FIXTURE_TIMESTAMP },
    cancelled: { cancelledAt: FIXTURE_TIMESTAMP },
    fulfilled: { fulfilledOn: body.fulfilledOn ?? CURRENT_DATE },
  };
  const order = updateRecord(tables.orders, id, {
    ...body,
    ...changesByStatus[body.status],
    allowedTransitions: ALLOWED_TRANSITIONS[body.status],
  });
  return isFulfilment ? Object.assign(order, insertInvoice(tables, order)) : order;
}

export const ordersResource = {
  fixtures: { orders: ORDERS },
  routes: {
    'GET /orders': listOrders,
    'POST /orders': ({ tables, body }) => {
      const values = { ...ORDER_DEFAULTS, ...buildOrderValues(tables, body) };
      const number = `ORD-00${1280 + tables.orders.length}`;
      const order = insertRecord(tables.orders, { ...values, number });
      return replyCreated(Object.assign(order, { lines: assignLineIds(order.lines, order.id) }));
    },
    'POST /orders/preview': ({ tables, body }) => {
      const dealer = findRecord(tables.dealers, body.dealerId);
      const { creditLimit, unpaidBalance, overCreditLimit, overCreditLimitBy } = dealer;
      const credit = { creditLimit, unpaidBalance, overCreditLimit, overCreditLimitBy };
      return { lines: resolveLines(tables, body.lines), ...TOTALS, ...credit };
    },
    'GET /orders/{id}': ({ tables, id }) => findRecord(tables.orders, id),
    'PUT /orders/{id}': ({ tables, id, body }) => {
      const order = buildOrderValues(tables, body);
      return updateRecord(tables.orders, id, { ...order, lines: assignLineIds(order.lines, id) });
    },
    'POST /orders/{id}/transition': transitionOrder,
  },
};
