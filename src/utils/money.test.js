import { createNumberFormatters, parseAmount } from './money';

const createFormatters = (options) =>
  createNumberFormatters({
    locale: 'en-US',
    currency: 'USD',
    currencyDisplay: 'symbol',
    ...options,
  });

test.each([
  ['0,93', ',', '0.93'],
  ['0,', ',', '0'],
  ['1.234,56', ',', '1234.56'],
  ['12.5', ',', '12.5'],
  ['2 100,00', ',', '2100.00'],
  ['1,234.56', '.', '1234.56'],
  ['1,800', '.', '1800'],
  ['12,50', '.', '12.50'],
  ['0,500', '.', '0.500'],
  ['.5', '.', '0.5'],
])('%s with the decimal separator "%s" is %s', (text, decimalSeparator, expectedAmount) => {
  expect(parseAmount(text, decimalSeparator)).toBe(expectedAmount);
});

test.each(['', '.', '1.2.3', 'ten', '-5'])('"%s" is left for the server to reject', (text) => {
  expect(parseAmount(text, '.')).toBe(text);
});

test('cents are shown in a currency that has none', () => {
  expect(createFormatters({ currency: 'JPY' }).formatMoney('1255.23')).toBe('¥1,255.23');
});

test('the largest amount keeps every cent', () => {
  expect(createFormatters().formatMoney('9999999999.99')).toBe('$9,999,999,999.99');
});

test('a compact amount keeps its unit beside the digits when the symbol follows', () => {
  const { formatCompactMoney } = createFormatters({ locale: 'de-DE', currency: 'EUR' });

  expect(formatCompactMoney('48210.00')).toBe('48,2k\u00a0€');
});
