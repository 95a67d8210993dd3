import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import { Column } from '../../components/Column';
import { Divider } from '../../components/Divider';
import { Figure } from '../../components/Figure';
import { AttainmentBar } from '../../components/records/AttainmentBar';
import { Row } from '../../components/Row';
import { Touchable } from '../../components/Touchable';
import { sizes, spacing } from '../../constants/theme';
import { useNumberFormat } from '../../hooks/useNumberFormat';
import { buildSalesFilters } from '../../utils/salesFilters';

/** The figures open the fulfilled orders that they count. */
export function PerformanceFigures({ dealer, performance }) {
  const navigation = useNavigation();
  const { formatMoney, formatNumber, formatAttainment, formatWholeMoney } = useNumberFormat();
  const { from, to, attainmentPct, salesTargetMonthly } = performance;
  const hasTarget = attainmentPct !== null;
  const attainment = hasTarget
    ? `${formatAttainment(attainmentPct)} of the ${formatWholeMoney(salesTargetMonthly)} monthly target`
    : 'Target attainment: — (no monthly target)';

  const openOrders = () =>
    navigation.push('OrderList', { ...buildSalesFilters({ from, to }), dealer });

  return (
    <Touchable onPress={openOrders} style={styles.figures}>
      <Column gap="sm">
        <Figure value={formatMoney(performance.salesTotal)} variant="headline" />
        {hasTarget && <AttainmentBar attainmentPct={attainmentPct} />}
        <AppText variant="secondary">{attainment}</AppText>
      </Column>
      <Divider />
      <Row isWrapping>
        <Column style={styles.column}>
          <Figure
            label="Fulfilled orders"
            value={formatNumber(performance.orderCount)}
            variant="header"
          />
        </Column>
        <Column style={styles.column}>
          <Figure
            label="Average order"
            value={formatMoney(performance.avgOrderValue)}
            variant="header"
          />
        </Column>
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  figures: { gap: spacing.md },
  column: { flexGrow: 1, minWidth: sizes.halfColumn, maxWidth: '100%' },
});
