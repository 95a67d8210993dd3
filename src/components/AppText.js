import { StyleSheet, Text } from 'react-native';

import { typography } from '../constants/theme';
import { useTheme } from '../context/ThemeContext';

const SECONDARY_VARIANTS = ['secondary', 'caption'];

/** `variant` is a key of `typography`, `color` a key of the theme's colours. */
export function AppText({ variant = 'body', color, align, isNumeric, style, ...props }) {
  const { colors } = useTheme();
  const colorName = color ?? (SECONDARY_VARIANTS.includes(variant) ? 'textSecondary' : 'text');
  const textStyle = { color: colors[colorName], textAlign: align };

  return (
    <Text style={[styles[variant], textStyle, isNumeric && styles.numeric, style]} {...props} />
  );
}

const styles = StyleSheet.create({ ...typography, numeric: { fontVariant: ['tabular-nums'] } });
