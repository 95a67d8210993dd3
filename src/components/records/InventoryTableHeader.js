import { useWindowDimensions } from 'react-native';

import { sizes, spacing } from '../../constants/theme';
import { createThemedStyles } from '../../context/ThemeContext';
import { AppText } from '../AppText';
import { Row } from '../Row';

/** The column headings above InventoryRow. Each row's label names its own figures. */
export function InventoryTableHeader({ hidesDealer }) {
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  const renderHeading = (text, style) => (
    <AppText variant="badge" color="textSecondary" style={style}>
      {text}
    </AppText>
  );

  return (
    <Row aria-hidden style={styles.header}>
      {renderHeading(hidesDealer ? 'Product' : 'Product · dealer', styles.product)}
      {renderHeading('On hand')}
      {renderHeading('Reorder', [styles.reorderLevel, { minWidth: sizes.tableColumn * fontScale }])}
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  header: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderBottomWidth: sizes.border,
    borderBottomColor: colors.divider,
    backgroundColor: colors.tableHeader,
  },
  product: { flex: 1 },
  reorderLevel: { textAlign: 'right' },
}));
