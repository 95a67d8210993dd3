import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { useMemo } from 'react';

import { useTheme } from '../context/ThemeContext';

export function ThemedNavigationContainer({ children }) {
  const { colors, isDark } = useTheme();
  const theme = useMemo(
    () => ({
      ...DefaultTheme,
      dark: isDark,
      colors: { ...DefaultTheme.colors, primary: colors.primary, background: colors.page },
    }),
    [colors, isDark],
  );

  return <NavigationContainer theme={theme}>{children}</NavigationContainer>;
}
