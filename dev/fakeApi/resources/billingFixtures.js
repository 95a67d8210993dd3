import { buildId, CURRENT_DATE, FIXTURE_TIMESTAMP } from '../tables';
import { DEALERS, getDealerFields, STATEMENT_INVOICE } from './dealers';
import { ORDERS } from './orderFixtures';

const [NORTHGATE, HARBOUR] = DEALERS;

export const INVOICE_TOTALS = { subtotal: '3000.00', taxTotal: '540.00' };

export const INVOICE_DEFAULTS = {
  ...INVOICE_TOTALS,
  number: null,
  externalNumber: null,
  orderId: null,
  orderNumber: null,
  issueDate: '2027-03-03',
  dueDate: '2027-04-02',
  amount: '3540.00',
  paidAmount: '0.00',
  balance: '0.00',
  status: 'draft',
  overdue: false,
  daysOverdue: 0,
  voidReason: null,
  lines: [
    { description: 'City E-Bike 400', unitPrice: '1400.00', lineTotal: '3304.00' },
    { description: 'Aero Helmet M', unitPrice: '100.00', lineTotal: '236.00' },
  ].map((line, index) => ({ id: buildId(41, index), qty: 2, taxRatePct: '18.00', ...line })),
  createdAt: FIXTURE_TIMESTAMP,
  updatedAt: FIXTURE_TIMESTAMP,
};

/** The values that an invoice takes from the order that it bills. */
export const getOrderInvoiceValues = (order) => ({
  dealerId: order.dealerId,
  dealerCode: order.dealerCode,
  dealerName: order.dealerName,
  orderId: order.id,
  orderNumber: order.number,
  subtotal: order.subtotal,
  taxTotal: order.taxTotal,
  amount: order.total,
  lines: order.lines.map(({ id, productName, qty, unitPrice, taxRatePct, lineTotal }) => ({
    id,
    description: productName,
    qty,
    unitPrice,
    taxRatePct,
    lineTotal,
  })),
});

const FULFILLED_ORDER = ORDERS.find(({ invoiceId }) => invoiceId);

export const INVOICES = [
  {
    ...getDealerFields(NORTHGATE),
    externalNumber: 'OLD-871',
    issueDate: '2027-01-06',
    dueDate: '2027-02-05',
    subtotal: '9320.00',
    taxTotal: '0.00',
    amount: '9320.00',
    balance: '9320.00',
    status: 'issued',
    overdue: true,
    daysOverdue: 47,
    lines: [],
  },
  {
    ...getDealerFields(HARBOUR),
    number: 'INV-000934',
    paidAmount: '2000.00',
    balance: '1540.00',
    status: 'partially_paid',
  },
  { ...getDealerFields(NORTHGATE), number: 'INV-000951', balance: '3540.00', status: 'issued' },
  getDealerFields(HARBOUR),
  {
    ...getOrderInvoiceValues(FULFILLED_ORDER),
    id: FULFILLED_ORDER.invoiceId,
    number: FULFILLED_ORDER.invoiceNumber,
    paidAmount: FULFILLED_ORDER.total,
    status: 'paid',
  },
  {
    ...getDealerFields(NORTHGATE),
    ...STATEMENT_INVOICE,
    issueDate: '2027-03-04',
    subtotal: '4350.00',
    taxTotal: '0.00',
    amount: '4350.00',
    paidAmount: '4350.00',
    status: 'paid',
    lines: [],
  },
].map((invoice, index) => ({ ...INVOICE_DEFAULTS, id: buildId(40, index), ...invoice }));

export const INVOICE_SUMMARY = {
  outstandingTotal: '14400.00',
  notDue: '5080.00',
  overdue1To30: '0.00',
  overdue31To60: '9320.00',
  overdue61To90: '0.00',
  overdueOver90: '0.00',
  overdueOver30: '9320.00',
  overdueCount: 1,
};

export const PAYMENT_DEFAULTS = {
  method: 'bank_transfer',
  reference: null,
  paidOn: CURRENT_DATE,
  receiptId: buildId(43, 0),
  receiptPartCount: 1,
  reversed: false,
  reversedPaymentId: null,
  reversalReason: null,
  adminId: buildId(1, 1),
  adminName: 'Sam Okoro',
  createdAt: FIXTURE_TIMESTAMP,
};

export const PAYMENTS = [
  {
    ...PAYMENT_DEFAULTS,
    ...getDealerFields(HARBOUR),
    id: buildId(42, 0),
    invoiceId: INVOICES[1].id,
    invoiceNumber: INVOICES[1].number,
    amount: '2000.00',
    receiptAmount: '2000.00',
    reference: 'TRX-88213',
  },
];
