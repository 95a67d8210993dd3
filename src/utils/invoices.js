export const UNPAID_STATUSES = ['issued', 'partially_paid'];

export const isInvoiceUnpaid = (invoice) => UNPAID_STATUSES.includes(invoice.status);

/** An opening invoice has only its external number. A draft, void or not, has neither. */
export const getInvoiceName = (invoice) =>
  invoice.number ?? invoice.externalNumber ?? 'Draft invoice';

/** Returns "2 × $100.00 · 18% tax". `numberFormat` is the result of `useNumberFormat`. */
export function formatLinePrice({ qty, unitPrice, taxRatePct }, numberFormat) {
  const { formatMoney, formatNumber, formatPercentage } = numberFormat;
  return `${formatNumber(qty)} × ${formatMoney(unitPrice)} · ${formatPercentage(taxRatePct)} tax`;
}
