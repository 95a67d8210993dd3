import { STATUSES } from '../../constants/statuses';
import { formatDay } from '../../utils/dates';

/** The labels that differ from the field's API name written as words. */
const LABELS = {
  lines: 'Items',
  qtyOnHand: 'On hand',
  salesTargetMonthly: 'Monthly sales target',
  sku: 'SKU',
  taxRatePct: 'Tax rate',
  voidReason: 'Reason',
};

const MONEY_FIELDS = ['amount', 'creditLimit', 'salesTargetMonthly', 'total', 'unitPrice'];
const DAY_FIELDS = ['bookingDate', 'dueDate', 'issueDate'];

function convertToWords(identifier) {
  const words = identifier.replace(/[A-Z]/g, ' $&').toLowerCase();
  return words[0].toUpperCase() + words.slice(1);
}

function formatValue(field, value, { formatMoney, formatNumber, formatPercentage }) {
  if (value === null || value === '') return 'None';
  if (typeof value === 'boolean') return value ? 'Yes' : 'No';
  if (MONEY_FIELDS.includes(field)) return formatMoney(value);
  if (DAY_FIELDS.includes(field)) return formatDay(value);
  if (field === 'taxRatePct') return formatPercentage(value);
  if (field === 'status') return STATUSES[value].label;
  if (field === 'type') return convertToWords(value);
  return typeof value === 'number' ? formatNumber(value) : value;
}

/** Returns `{ label, oldText, newText }`. `numberFormat` is the result of `useNumberFormat`. */
export const describeFieldChange = ({ field, oldValue, newValue }, numberFormat) => ({
  label: LABELS[field] ?? convertToWords(field),
  oldText: formatValue(field, oldValue, numberFormat),
  newText: formatValue(field, newValue, numberFormat),
});
