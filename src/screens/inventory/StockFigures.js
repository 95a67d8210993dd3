import Pencil from 'lucide-react-native/icons/pencil';
import { useState } from 'react';
import { View } from 'react-native';

import { Figure } from '../../components/Figure';
import { Icon } from '../../components/Icon';
import { Row } from '../../components/Row';
import { Touchable } from '../../components/Touchable';
import { radii, spacing } from '../../constants/theme';
import { useIsOnline } from '../../context/ConnectivityContext';
import { createThemedStyles } from '../../context/ThemeContext';
import { useNumberFormat } from '../../hooks/useNumberFormat';
import { getStockWarning } from '../../utils/stockLevels';
import { ReorderLevelSheet } from './ReorderLevelSheet';

/** The quantity on hand beside the reorder level, which opens its own sheet. */
export function StockFigures({ item }) {
  const styles = useStyles();
  const isOnline = useIsOnline();
  const { formatNumber } = useNumberFormat();
  const [isEditing, setIsEditing] = useState(false);
  const reorderLevel = formatNumber(item.reorderLevel);

  return (
    <Row style={styles.panel}>
      <View style={styles.cell}>
        <Figure
          label="On hand"
          value={formatNumber(item.qtyOnHand)}
          color={getStockWarning(item)?.tone}
          align="center"
        />
      </View>
      <Touchable
        aria-label={`Change reorder level, now ${reorderLevel}`}
        disabled={!isOnline}
        onPress={() => setIsEditing(true)}
        style={styles.cell}
      >
        <Figure label="Reorder level" value={reorderLevel} align="center" />
        {isOnline && <Icon source={Pencil} size="sm" color="link" />}
      </Touchable>
      {isEditing && <ReorderLevelSheet item={item} onClose={() => setIsEditing(false)} />}
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  panel: { borderRadius: radii.control, backgroundColor: colors.fill },
  cell: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: spacing.xs,
    paddingVertical: spacing.md,
    borderRadius: radii.control,
  },
}));
