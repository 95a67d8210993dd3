import { Children } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { sizes, spacing } from '../../constants/theme';

/** Short fields side by side, which stack on a narrow phone or with large text. */
export function FieldRow({ children }) {
  const { fontScale } = useWindowDimensions();
  return (
    <View style={styles.row}>
      {Children.toArray(children).map((field) => (
        <View key={field.key} style={[styles.column, { flexBasis: sizes.fieldColumn * fontScale }]}>
          {field}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.md, rowGap: spacing.lg },
  column: { flexGrow: 1, flexShrink: 1 },
});
