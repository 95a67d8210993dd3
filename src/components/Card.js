import { View } from 'react-native';

import { radii, shadows, spacing } from '../constants/theme';
import { createThemedStyles } from '../context/ThemeContext';
import { gapStyles } from './gapStyles';

/** `gap` is a key of `spacing`. */
export function Card({ gap = 'md', style, ...props }) {
  const styles = useStyles();
  return <View style={[styles.card, gapStyles[gap], style]} {...props} />;
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    padding: spacing.lg,
    borderRadius: radii.card,
    backgroundColor: colors.card,
    boxShadow: shadows.card,
  },
}));
