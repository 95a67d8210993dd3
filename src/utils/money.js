const COMPACT_UNITS = [
  { threshold: 1e9, suffix: 'B' },
  { threshold: 1e6, suffix: 'M' },
  { threshold: 1e3, suffix: 'k' },
];

/**
 * Returns formatters for the API's decimal strings. They only format; the server computes.
 *
 * @param {{ locale: string, currency: string, currencyDisplay: 'symbol' | 'code' }} options
 */
export function createNumberFormatters({ locale, currency, currencyDisplay }) {
  const createCurrencyFormat = (fractionDigits) =>
    new Intl.NumberFormat(locale, {
      style: 'currency',
      currency,
      currencyDisplay,
      minimumFractionDigits: fractionDigits,
      maximumFractionDigits: fractionDigits,
    });
  const [wholeFormat, tenthsFormat, centsFormat] = [0, 1, 2].map(createCurrencyFormat);
  const numberFormat = new Intl.NumberFormat(locale, { maximumFractionDigits: 2 });
  const formatNumber = (value) => numberFormat.format(Number(value));

  return {
    formatNumber,
    formatMoney: (amount) => centsFormat.format(Number(amount)),
    formatWholeMoney: (amount) => wholeFormat.format(Number(amount)),
    formatPercentage: (percentage) => `${formatNumber(percentage)}%`,

    /** Rounds down, so that 100% means that the target is met. */
    formatAttainment: (attainmentPct) => `${formatNumber(Math.floor(attainmentPct))}%`,

    /** Formats a chart label, such as $48.2k. */
    formatCompactMoney(amount) {
      const unit = COMPACT_UNITS.find(({ threshold }) => Math.abs(amount) >= threshold);
      if (!unit) return wholeFormat.format(Number(amount));
      const scaledAmount = amount / unit.threshold;
      const format = Number.isInteger(scaledAmount) ? wholeFormat : tenthsFormat;
      return format.format(scaledAmount).replace(/\d(?=\D*$)/, `$&${unit.suffix}`);
    },

    /** Formats a count with its noun, such as "1 dealer" or "1,200 dealers". */
    formatCount: (count, singular, plural = `${singular}s`) =>
      `${formatNumber(count)} ${count === 1 ? singular : plural}`,
  };
}

/**
 * Converts typed text to the API's decimal string. Text that is no amount is returned as it is,
 * so that the server rejects it with a field error.
 *
 * A keypad may offer only the other separator, so that one is a decimal point too, unless it
 * separates groups of three digits.
 */
export function parseAmount(text, decimalSeparator) {
  const compactText = text.replace(/[\s'’]/g, '');
  const groupSeparator = decimalSeparator === ',' ? '.' : ',';
  const groupedPattern = new RegExp(
    `^[1-9]\\d{0,2}([${groupSeparator}]\\d{2,3})*[${groupSeparator}]\\d{3}([${decimalSeparator}]\\d*)?$`,
  );
  const ungroupedText = groupedPattern.test(compactText)
    ? compactText.replaceAll(groupSeparator, '')
    : compactText;
  const match = /^(\d*)(?:[.,](\d*))?$/.exec(ungroupedText);
  if (!match || !/\d/.test(ungroupedText)) return text;
  const [, integerDigits, fractionDigits] = match;
  return [integerDigits || '0', fractionDigits].filter(Boolean).join('.');
}
