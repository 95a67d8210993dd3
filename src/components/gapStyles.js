import { StyleSheet } from 'react-native';

import { spacing } from '../constants/theme';

/** A `gap` style for each key of `spacing`. */
export const gapStyles = StyleSheet.create(
  Object.fromEntries(Object.entries(spacing).map(([name, gap]) => [name, { gap }])),
);
