import { StyleSheet, Text } from 'react-native';

import { typography } from '../constants/theme';
import { createThemedStyles } from '../context/ThemeContext';

const SECONDARY_VARIANTS = ['secondary', 'caption'];

/** `variant` is a key of `typography`, `color` a key of the theme's colours. */
export function AppText({ variant = 'body', color, align, isNumeric, style, ...props }) {
  const colorStyles = useColorStyles();
  const colorName = color ?? (SECONDARY_VARIANTS.includes(variant) ? 'textSecondary' : 'text');
  const modifiers = [alignStyles[align], isNumeric && styles.numeric];

  return <Text style={[styles[variant], colorStyles[colorName], modifiers, style]} {...props} />;
}

const styles = StyleSheet.create({ ...typography, numeric: { fontVariant: ['tabular-nums'] } });

const alignStyles = StyleSheet.create({
  center: { textAlign: 'center' },
  right: { textAlign: 'right' },
});

const useColorStyles = createThemedStyles((colors) =>
  Object.fromEntries(Object.entries(colors).map(([name, color]) => [name, { color }])),
);
