import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '../constants/theme';
import { Touchable } from './Touchable';

/** The height and padding of a list row. With `onPress`, the whole row is pressable. */
export function RowFrame({ onPress, style, ...props }) {
  const Container = onPress ? Touchable : View;
  return <Container onPress={onPress} style={[styles.row, style]} {...props} />;
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.row,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
});
