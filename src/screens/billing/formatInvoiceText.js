import { STATUSES } from '../../constants/statuses';
import { formatDay } from '../../utils/dates';
import { formatLinePrice, getInvoiceName, isInvoiceUnpaid } from '../../utils/invoices';

/** Returns `invoice` as a message for its dealer. `numberFormat` is from `useNumberFormat`. */
export function formatInvoiceText(invoice, numberFormat) {
  const { formatCount, formatMoney } = numberFormat;
  const overdueNote = invoice.overdue ? ` (${formatCount(invoice.daysOverdue, 'day')} late)` : '';

  const heading = [
    `${getInvoiceName(invoice)} for ${invoice.dealerName}`,
    invoice.orderNumber && `Order: ${invoice.orderNumber}`,
    `Status: ${STATUSES[invoice.status].label}`,
    `Date: ${formatDay(invoice.issueDate)}`,
    `Due: ${formatDay(invoice.dueDate)}${overdueNote}`,
  ];
  const lines = invoice.lines.map(
    (line) =>
      `${line.description}: ${formatLinePrice(line, numberFormat)} = ${formatMoney(line.lineTotal)}`,
  );
  const totals = [
    lines.length > 0 && `Subtotal: ${formatMoney(invoice.subtotal)}`,
    lines.length > 0 && `Tax: ${formatMoney(invoice.taxTotal)}`,
    `Total: ${formatMoney(invoice.amount)}`,
    Number(invoice.paidAmount) > 0 && `Paid: ${formatMoney(invoice.paidAmount)}`,
    isInvoiceUnpaid(invoice) && `Balance due: ${formatMoney(invoice.balance)}`,
  ];

  return [heading, lines, totals]
    .map((paragraph) => paragraph.filter(Boolean).join('\n'))
    .filter(Boolean)
    .join('\n\n');
}
