import { createContext, use, useEffect } from 'react';
import { StyleSheet, useColorScheme } from 'react-native';
import { configureFonts, MD3DarkTheme, MD3LightTheme, PaperProvider } from 'react-native-paper';

import { fonts, themes } from '../constants/theme';
import { useDeviceServices } from './DeviceServicesContext';
import { usePreferences } from './PreferencesContext';

const ThemeContext = createContext(themes.light);

function buildPaperTheme({ isDark, colors }) {
  const baseTheme = isDark ? MD3DarkTheme : MD3LightTheme;
  return {
    ...baseTheme,
    fonts: configureFonts({ config: { fontFamily: fonts.regular, letterSpacing: 0 } }),
    colors: {
      ...baseTheme.colors,
      primary: colors.primary,
      onPrimary: colors.onBrand,
      background: colors.page,
      surface: colors.card,
      surfaceVariant: colors.fill,
      onSurface: colors.text,
      onSurfaceVariant: colors.textSecondary,
      outline: colors.outline,
      outlineVariant: colors.divider,
      error: colors.link,
      backdrop: colors.backdrop,
      elevation: { ...baseTheme.colors.elevation, level3: colors.card },
    },
  };
}

const paperThemes = { light: buildPaperTheme(themes.light), dark: buildPaperTheme(themes.dark) };

export function ThemeProvider({ children }) {
  const { appearance } = usePreferences();
  const { setAppearance } = useDeviceServices();
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = appearance === 'system' ? systemScheme : appearance;

  useEffect(() => {
    setAppearance(appearance);
  }, [appearance, setAppearance]);

  return (
    <ThemeContext value={themes[scheme]}>
      <PaperProvider theme={paperThemes[scheme]}>{children}</PaperProvider>
    </ThemeContext>
  );
}

export const useTheme = () => use(ThemeContext);

/** Returns a hook for the StyleSheet that `buildStyles(colors)` describes in the current theme. */
export function createThemedStyles(buildStyles) {
  const lightStyles = StyleSheet.create(buildStyles(themes.light.colors));
  const darkStyles = StyleSheet.create(buildStyles(themes.dark.colors));
  return function useStyles() {
    return useTheme().isDark ? darkStyles : lightStyles;
  };
}
