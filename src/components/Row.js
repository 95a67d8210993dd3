import { StyleSheet, View } from 'react-native';

import { gapStyles } from './gapStyles';

/** Lays its children out side by side. `gap` is a key of `spacing`. */
export function Row({ gap = 'sm', isSpread, isWrapping, style, ...props }) {
  const variants = [isSpread && styles.spread, isWrapping && styles.wrapping];
  return <View style={[styles.row, gapStyles[gap], variants, style]} {...props} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  spread: { justifyContent: 'space-between' },
  wrapping: { flexWrap: 'wrap' },
});
