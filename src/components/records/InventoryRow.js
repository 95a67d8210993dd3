import { useNavigation } from '@react-navigation/native';
import { useWindowDimensions } from 'react-native';

import { sizes } from '../../constants/theme';
import { createThemedStyles } from '../../context/ThemeContext';
import { useNumberFormat } from '../../hooks/useNumberFormat';
import { getStockWarning } from '../../utils/stockLevels';
import { joinDetails } from '../../utils/text';
import { AppText } from '../AppText';
import { Badge } from '../Badge';
import { RecordRow } from '../RecordRow';
import { Row } from '../Row';

/** A row under InventoryTableHeader. Without `onPress(item)`, it opens the item. */
export function InventoryRow({ item, hidesDealer, onPress }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const { formatNumber } = useNumberFormat();
  const { fontScale } = useWindowDimensions();
  const warning = getStockWarning(item);
  const subtitle = hidesDealer ? item.sku : item.dealerName;
  const quantity = formatNumber(item.qtyOnHand);
  const reorderLevel = formatNumber(item.reorderLevel);
  const figureLabels = [`${quantity} on hand`, warning?.label, `reorder level ${reorderLevel}`];

  return (
    <RecordRow
      aria-label={[item.productName, subtitle, ...figureLabels].filter(Boolean).join(', ')}
      title={item.productName}
      subtitle={subtitle}
      trailing={
        <Row>
          {warning ? (
            <Badge label={joinDetails(quantity, warning.label)} tone={warning.tone} />
          ) : (
            <AppText variant="title" isNumeric>
              {quantity}
            </AppText>
          )}
          <AppText
            color="textSecondary"
            align="right"
            isNumeric
            style={{ minWidth: sizes.tableColumn * fontScale }}
          >
            {reorderLevel}
          </AppText>
        </Row>
      }
      style={warning && styles.highlighted}
      onPress={() =>
        onPress ? onPress(item) : navigation.push('InventoryItem', { itemId: item.id })
      }
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  highlighted: { backgroundColor: colors.highlight },
}));
