import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Row } from '../../components/Row';
import { sizes, spacing } from '../../constants/theme';

/** The layout of every table row. The figures wrap under `name` when they leave it too little room. */
export function TableLine({ name, style, children, ...props }) {
  const { fontScale } = useWindowDimensions();
  return (
    <Row isWrapping style={[styles.line, style]} {...props}>
      <View style={[styles.name, { flexBasis: sizes.tableNameColumn * fontScale }]}>{name}</View>
      <Row isWrapping style={styles.figures}>
        {children}
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  line: { justifyContent: 'flex-end', rowGap: 0, paddingHorizontal: spacing.lg },
  name: { flexGrow: 1, minWidth: 0 },
  figures: { flexShrink: 1, justifyContent: 'flex-end', rowGap: 0 },
});
