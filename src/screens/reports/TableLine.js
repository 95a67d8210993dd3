import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';

/** The layout of every table row. The figures wrap if `name` would be narrower than `nameWidth`. */
export function TableLine({ name, nameWidth = 'auto', style, children, ...props }) {
  return (
    <View style={[styles.line, styles.row, style]} {...props}>
      <View style={[styles.name, { flexBasis: nameWidth }]}>{name}</View>
      <View style={[styles.line, styles.figures]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: spacing.sm,
  },
  row: { paddingHorizontal: spacing.lg },
  name: { flexGrow: 1, minWidth: 0 },
  figures: { flexShrink: 1 },
});
