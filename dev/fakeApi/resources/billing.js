import { createFieldProblem, replyCreated, replyPage } from '../responses';
import {
  buildZeroTotals,
  filterRecords,
  findRecord,
  insertRecord,
  requireFields,
  updateRecord,
} from '../tables';
import {
  INVOICE_DEFAULTS,
  INVOICE_SUMMARY,
  INVOICE_TOTALS,
  INVOICES,
  PAYMENT_DEFAULTS,
  PAYMENTS,
} from './billingFixtures';
import { getDealerFields } from './dealers';

const ISSUED_VALUES = { number: 'INV-000952', status: 'issued', balance: INVOICE_DEFAULTS.amount };

const attachPayments = (tables, invoice) => ({
  ...invoice,
  payments: tables.payments.filter(({ invoiceId }) => invoiceId === invoice.id),
});

function buildInvoiceValues(tables, { lines, ...body }) {
  requireFields(body, ['dealerId']);
  const dealer = getDealerFields(findRecord(tables.dealers, body.dealerId));
  return { ...dealer, ...body, ...(body.status === 'issued' && ISSUED_VALUES) };
}

/** The fake gives the whole amount to one invoice: the first that the request may cover. */
function allocatePayment(tables, dealerId, body) {
  const invoice = body.invoiceIds?.length
    ? findRecord(tables.invoices, body.invoiceIds[0])
    : tables.invoices.find((candidate) => candidate.dealerId === dealerId);
  const amount = Number(body.amount ?? invoice.balance).toFixed(2);
  const remainingBalance = (invoice.balance - amount).toFixed(2);
  if (remainingBalance < 0) {
    throw createFieldProblem('amount', 'This is more than the balance.', 'overpayment');
  }
  const invoiceNumber = invoice.number ?? invoice.externalNumber;
  const { id: invoiceId, dueDate, balance } = invoice;
  return { invoiceId, invoiceNumber, dueDate, balance, amount, remainingBalance };
}

function insertPayment(tables, dealerId, body) {
  requireFields(body, ['amount']);
  const { remainingBalance, ...allocation } = allocatePayment(tables, dealerId, body);
  const invoice = findRecord(tables.invoices, allocation.invoiceId);
  updateRecord(tables.invoices, invoice.id, {
    balance: remainingBalance,
    paidAmount: (invoice.amount - remainingBalance).toFixed(2),
    status: remainingBalance > 0 ? 'partially_paid' : 'paid',
  });
  return insertRecord(tables.payments, {
    ...PAYMENT_DEFAULTS,
    ...body,
    ...allocation,
    ...getDealerFields(findRecord(tables.dealers, invoice.dealerId)),
    receiptAmount: allocation.amount,
  });
}

const buildReceipt = (payment) => ({ receiptId: payment.receiptId, payments: [payment] });

export const billingResource = {
  fixtures: { invoices: INVOICES, payments: PAYMENTS },
  routes: {
    'GET /invoices': ({ tables, params }) => {
      const matches = filterRecords(tables.invoices, params, {
        searchFields: ['number', 'externalNumber', 'dealerName'],
        filterFields: ['dealerId', 'status', 'overdue'],
      });
      const summary =
        tables.invoices.length > 0 ? INVOICE_SUMMARY : buildZeroTotals(INVOICE_SUMMARY);
      return replyPage(matches, params, { summary });
    },
    'POST /invoices': ({ tables, body }) => {
      const values = { ...INVOICE_DEFAULTS, ...buildInvoiceValues(tables, body) };
      return replyCreated(attachPayments(tables, insertRecord(tables.invoices, values)));
    },
    'POST /invoices/preview': ({ body }) => ({
      ...INVOICE_TOTALS,
      lineTotals: body.lines.map((_, index) => INVOICE_DEFAULTS.lines[index % 2].lineTotal),
      total: INVOICE_DEFAULTS.amount,
    }),
    'GET /invoices/{id}': ({ tables, id }) =>
      attachPayments(tables, findRecord(tables.invoices, id)),
    'PUT /invoices/{id}': ({ tables, id, body }) =>
      attachPayments(tables, updateRecord(tables.invoices, id, buildInvoiceValues(tables, body))),
    'POST /invoices/{id}/issue': ({ tables, id, body }) =>
      attachPayments(tables, updateRecord(tables.invoices, id, { ...body, ...ISSUED_VALUES })),
    'POST /invoices/{id}/void': ({ tables, id, body }) => {
      requireFields(body, ['reason']);
      const changes = { status: 'void', voidReason: body.reason, balance: '0.00', overdue: false };
      return attachPayments(tables, updateRecord(tables.invoices, id, changes));
    },
    'POST /invoices/{id}/payments': ({ tables, id, body }) => {
      insertPayment(tables, null, { ...body, invoiceIds: [id] });
      return replyCreated(attachPayments(tables, findRecord(tables.invoices, id)));
    },
    'POST /dealers/{id}/payments': ({ tables, id, body }) =>
      replyCreated(buildReceipt(insertPayment(tables, id, body))),
    'POST /dealers/{id}/payments/preview': ({ tables, id, body }) => {
      const allocation = allocatePayment(tables, id, body);
      const { balance, remainingBalance } = allocation;
      return { allocations: [allocation], balance, remainingBalance };
    },
    'GET /payments': ({ tables, params }) => {
      const matches = filterRecords(tables.payments, params, {
        searchFields: ['reference', 'invoiceNumber', 'dealerName'],
        filterFields: ['dealerId', 'method'],
      });
      return replyPage(matches, params);
    },
    'GET /payments/{id}': ({ tables, id }) => findRecord(tables.payments, id),
    'POST /payments/{id}/reverse': ({ tables, id, body }) => {
      requireFields(body, ['reason']);
      const original = updateRecord(tables.payments, id, { reversed: true });
      const reversal = insertRecord(tables.payments, {
        ...original,
        amount: `-${original.amount}`,
        reversed: false,
        reversedPaymentId: id,
        reversalReason: body.reason,
      });
      return buildReceipt(reversal);
    },
  },
};
