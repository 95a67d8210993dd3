import { buildId, CURRENT_DATE, FIXTURE_TIMESTAMP } from '../tables';
import { getProductFields, PRODUCTS } from './catalog';
import { CUSTOMERS } from './customers';

const [PRIYA, TOM, ZOE] = CUSTOMERS;
const [HELMET, E_BIKE] = PRODUCTS;

export const ALLOWED_TRANSITIONS = {
  pending: ['confirmed', 'cancelled'],
  confirmed: ['fulfilled', 'cancelled'],
  fulfilled: [],
  cancelled: [],
};

export const HELMET_LINE = {
  ...getProductFields(HELMET),
  qty: 2,
  unitPrice: '100.00',
  taxRatePct: '18.00',
  lineTotal: '236.00',
  qtyOnHand: 5,
};

const BIKE_LINE = {
  ...HELMET_LINE,
  ...getProductFields(E_BIKE),
  unitPrice: '1400.00',
  lineTotal: '3304.00',
  qtyOnHand: 14,
};

export const TOTALS = { subtotal: '200.00', taxTotal: '36.00', total: '236.00' };

export const ORDER_DEFAULTS = {
  ...TOTALS,
  type: 'order',
  status: 'pending',
  allowedTransitions: ALLOWED_TRANSITIONS.pending,
  dealerStatus: 'active',
  bookingDate: null,
  fulfilledOn: null,
  confirmedAt: null,
  cancelledAt: null,
  invoiceId: null,
  invoiceNumber: null,
  createdOn: CURRENT_DATE,
  createdAt: FIXTURE_TIMESTAMP,
  updatedAt: FIXTURE_TIMESTAMP,
};

export const getCustomerFields = ({ id, name, phone, dealerId, dealerName, dealerCode }) => ({
  customerId: id,
  customerName: name,
  customerPhone: phone,
  dealerId,
  dealerName,
  dealerCode,
});

export const assignLineIds = (lines, orderId) =>
  lines.map((line, index) => ({ ...line, id: buildId(22, index), orderId }));

const CONFIRMED = { status: 'confirmed', confirmedAt: FIXTURE_TIMESTAMP };

export const ORDERS = [
  { customer: PRIYA, status: 'pending' },
  {
    customer: TOM,
    ...CONFIRMED,
    lines: [BIKE_LINE, HELMET_LINE],
    subtotal: '3000.00',
    taxTotal: '540.00',
    total: '3540.00',
  },
  {
    customer: ZOE,
    ...CONFIRMED,
    invoiceId: buildId(24, 0),
    invoiceNumber: 'INV-000908',
    status: 'fulfilled',
    fulfilledOn: CURRENT_DATE,
    createdOn: '2027-03-23',
    createdAt: '2027-03-23T09:00:00Z',
  },
  { customer: ZOE, ...CONFIRMED, type: 'booking', bookingDate: '2027-03-22' },
  { customer: TOM, status: 'pending', type: 'booking', bookingDate: CURRENT_DATE },
  { customer: PRIYA, status: 'pending', type: 'booking', bookingDate: '2027-03-30' },
].map(({ customer, lines = [HELMET_LINE], ...order }, index) => ({
  ...ORDER_DEFAULTS,
  ...getCustomerFields(customer),
  ...order,
  id: buildId(21, index),
  number: `ORD-00${1285 - index}`,
  lines: assignLineIds(lines, buildId(21, index)),
  allowedTransitions: ALLOWED_TRANSITIONS[order.status],
}));
