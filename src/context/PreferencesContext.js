import AsyncStorage from '@react-native-async-storage/async-storage';
import { createContext, use, useEffect, useMemo, useState } from 'react';

const STORAGE_KEY = 'spokeline.preferences';

const DEFAULT_PREFERENCES = {
  /** @type {'system' | 'light' | 'dark'} */
  appearance: 'system',
  /** @type {'symbol' | 'code'} */
  currencyDisplay: 'symbol',
  /** A language tag, or null for the phone's own. */
  numberLocale: null,
};

const PreferencesContext = createContext(null);

/** Renders nothing until the stored preferences are read, so the wrong theme never flashes. */
export function PreferencesProvider({ children }) {
  const [preferences, setPreferences] = useState(null);

  useEffect(() => {
    AsyncStorage.getItem(STORAGE_KEY)
      .then(JSON.parse)
      .catch(() => null)
      .then((stored) => setPreferences({ ...DEFAULT_PREFERENCES, ...stored }));
  }, []);

  const value = useMemo(
    () => ({
      ...preferences,
      updatePreferences(changes) {
        const updatedPreferences = { ...preferences, ...changes };
        setPreferences(updatedPreferences);
        return AsyncStorage.setItem(STORAGE_KEY, JSON.stringify(updatedPreferences));
      },
    }),
    [preferences],
  );

  return preferences && <PreferencesContext value={value}>{children}</PreferencesContext>;
}

export const usePreferences = () => use(PreferencesContext);
