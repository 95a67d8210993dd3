import { getLocales } from 'expo-localization';

import { usePreferences } from '../context/PreferencesContext';
import { useBusiness } from '../context/SessionContext';
import { createNumberFormatters } from '../utils/money';

// Every row calls the hook, and constructing an Intl.NumberFormat is slow on Hermes.
const formatsByKey = new Map();

function getNumberFormat(numberLocale, currency, currencyDisplay) {
  const key = `${numberLocale} ${currency} ${currencyDisplay}`;
  if (!formatsByKey.has(key)) {
    const [phoneLocale] = getLocales();
    const locale = numberLocale ?? phoneLocale.languageTag;
    const formatters = createNumberFormatters({ locale, currency, currencyDisplay });
    const localeSeparator = formatters.formatNumber(0.5).includes(',') ? ',' : '.';
    const phoneSeparator = numberLocale ? null : phoneLocale.decimalSeparator;
    formatsByKey.set(key, { ...formatters, decimalSeparator: phoneSeparator ?? localeSeparator });
  }
  return formatsByKey.get(key);
}

/** Returns the formatters of utils/money.js and `decimalSeparator`, as Settings chooses. */
export function useNumberFormat() {
  const { currency } = useBusiness();
  const { numberLocale, currencyDisplay } = usePreferences();
  return getNumberFormat(numberLocale, currency, currencyDisplay);
}
