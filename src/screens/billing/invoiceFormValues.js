import { shiftDay } from '../../utils/dates';

export const createLine = (taxRatePct = '') => ({
  description: '',
  qty: 1,
  unitPrice: '',
  taxRatePct,
});

export const createInvoiceValues = (dealer = null) => ({
  dealer,
  issueDate: null,
  dueDate: null,
  lines: [createLine()],
});

export const readInvoiceValues = (invoice) => ({
  dealer: { id: invoice.dealerId, name: invoice.dealerName },
  issueDate: invoice.issueDate,
  dueDate: invoice.dueDate,
  lines: invoice.lines.map(({ id, lineTotal, ...line }) => line),
  updatedAt: invoice.updatedAt,
});

const applyDefaultTaxRate = (line) => ({ ...line, taxRatePct: line.taxRatePct || '0' });

/** A line without a price yet adds nothing to the preview. */
export function buildPreviewLine({ description, unitPrice, ...line }) {
  return applyDefaultTaxRate({ ...line, unitPrice: unitPrice || '0' });
}

/** An empty issue date is today, and an empty due date is one payment term after it. */
export function buildInvoiceBody({ dealer, lines, ...values }, { currentDate, paymentTermDays }) {
  const issueDate = values.issueDate ?? currentDate;
  return {
    ...values,
    dealerId: dealer?.id,
    issueDate,
    dueDate: values.dueDate ?? shiftDay(issueDate, paymentTermDays),
    lines: lines.map(applyDefaultTaxRate),
  };
}
