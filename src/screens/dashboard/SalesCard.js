import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Column } from '../../components/Column';
import { Figure } from '../../components/Figure';
import { Row } from '../../components/Row';
import { Touchable } from '../../components/Touchable';
import { radii, sizes, spacing } from '../../constants/theme';
import { useNumberFormat } from '../../hooks/useNumberFormat';
import { formatUpdateTime } from '../../utils/dates';
import { getCurrentMonth } from '../../utils/periods';
import { buildSalesFilters } from '../../utils/salesFilters';
import { SalesChangeRow } from './SalesChangeRow';
import { SalesChart } from './SalesChart';

/** `restoredAt` is the fetch time of a `dashboard` that was restored from storage. */
export function SalesCard({ dashboard, restoredAt }) {
  const navigation = useNavigation();
  const { formatWholeMoney } = useNumberFormat();
  const { currentDate, monthSales, todaySales, monthSalesChangePct } = dashboard;

  const openSales = (period) => navigation.push('OrderList', buildSalesFilters(period));

  return (
    <Card gap="xxs" style={styles.card}>
      <Row isSpread isWrapping style={styles.figures}>
        <Column style={styles.month}>
          <Touchable onPress={() => openSales(getCurrentMonth(currentDate))} style={styles.figure}>
            <Figure
              label="Sales this month"
              value={formatWholeMoney(monthSales)}
              variant="headline"
            />
          </Touchable>
          {monthSalesChangePct !== null && <SalesChangeRow dashboard={dashboard} />}
        </Column>
        <Touchable
          onPress={() => openSales({ from: currentDate, to: currentDate })}
          style={[styles.figure, styles.today]}
        >
          <Figure
            label="Today"
            value={formatWholeMoney(todaySales)}
            variant="header"
            align="flex-end"
          />
        </Touchable>
      </Row>
      {Boolean(restoredAt) && (
        <AppText variant="caption">Last updated {formatUpdateTime(restoredAt)}</AppText>
      )}
      <SalesChart dailySales={dashboard.dailySales} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingBottom: spacing.sm },
  month: { maxWidth: '100%' },
  today: { marginLeft: 'auto' },
  figures: { alignItems: 'stretch' },
  figure: { minWidth: sizes.touchTarget, maxWidth: '100%', borderRadius: radii.small },
});
