import { StyleSheet } from 'react-native';

import { iconSizes } from '../constants/theme';
import { useTheme } from '../context/ThemeContext';

/** `source` is a Lucide icon, `size` a key of `iconSizes`, `color` a key of the theme's colours. */
export function Icon({ source: Source, size = 'md', color = 'text' }) {
  const { colors } = useTheme();
  return <Source size={iconSizes[size]} color={colors[color]} style={styles.icon} aria-hidden />;
}

const styles = StyleSheet.create({ icon: { flexShrink: 0 } });
