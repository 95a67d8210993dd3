import { buildAction, buildList, buildPreview, buildRead, buildSave } from './requests';

/** @typedef {import('./requests').Schemas} Schemas */
/** @template Result @typedef {import('./requests').ApiRequest<Result>} ApiRequest */

const TOPICS = ['invoices', 'payments', 'dealers'];

/** @returns {ApiRequest<Schemas['InvoicePage']>} */
export const listInvoices = (filters) => buildList('/invoices', TOPICS, filters);

/** @returns {ApiRequest<Schemas['InvoiceResponse']>} */
export const getInvoice = (invoiceId) => buildRead(`/invoices/${invoiceId}`, TOPICS);

/**
 * @param {Schemas['InvoiceLinePrice'][]} lines
 * @returns {ApiRequest<Schemas['InvoicePreview']>}
 */
export const previewInvoice = (lines) => buildPreview('/invoices/preview', [], { lines });

/**
 * @param {Schemas['InvoiceCreate'] | Schemas['InvoiceUpdate']} invoice
 * @returns {ApiRequest<Schemas['InvoiceResponse']>}
 */
export const saveInvoice = (invoiceId, invoice) => buildSave('/invoices', invoiceId, invoice);

/** @returns {ApiRequest<Schemas['InvoiceResponse']>} */
export const issueInvoice = (invoiceId, updatedAt) =>
  buildAction(`/invoices/${invoiceId}/issue`, { updatedAt }, '/invoices');

/** @returns {ApiRequest<Schemas['InvoiceResponse']>} */
export const voidInvoice = (invoiceId, reason) =>
  buildAction(`/invoices/${invoiceId}/void`, { reason }, '/invoices');

/**
 * @param {Schemas['PaymentCreate']} payment
 * @returns {ApiRequest<Schemas['InvoiceResponse']>}
 */
export const recordInvoicePayment = (invoiceId, payment) =>
  buildAction(`/invoices/${invoiceId}/payments`, payment, '/invoices');

/**
 * @param {Schemas['AllocationRequest']} payment
 * @returns {ApiRequest<Schemas['AllocationPreview']>}
 */
export const previewDealerPayment = (dealerId, payment) =>
  buildPreview(`/dealers/${dealerId}/payments/preview`, TOPICS, payment);

/**
 * @param {Schemas['DealerPaymentCreate']} payment
 * @returns {ApiRequest<Schemas['ReceiptResponse']>}
 */
export const recordDealerPayment = (dealerId, payment) =>
  buildAction(`/dealers/${dealerId}/payments`, payment);

/** @returns {ApiRequest<Schemas['Page_PaymentResponse_']>} */
export const listPayments = (filters) => buildList('/payments', TOPICS, filters);

/** @returns {ApiRequest<Schemas['ReceiptResponse']>} */
export const reversePayment = (paymentId, reason) =>
  buildAction(`/payments/${paymentId}/reverse`, { reason });
