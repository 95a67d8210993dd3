import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import { Column } from '../../components/Column';
import { AttainmentBar } from '../../components/records/AttainmentBar';
import { Row } from '../../components/Row';
import { Touchable } from '../../components/Touchable';
import { sizes, spacing } from '../../constants/theme';
import { useNumberFormat } from '../../hooks/useNumberFormat';

export function TopDealerRow({ item: { dealerId, dealerName, salesTotal, attainmentPct }, rank }) {
  const navigation = useNavigation();
  const { formatPercentage, formatWholeMoney } = useNumberFormat();
  const attainment =
    attainmentPct === null
      ? 'No target'
      : `${formatPercentage(Math.floor(attainmentPct))} of target`;

  return (
    <Touchable onPress={() => navigation.push('DealerDetail', { dealerId })} style={styles.row}>
      <AppText variant="label" color="textSecondary" isNumeric>
        {rank}
      </AppText>
      <Column gap="xs" isFlexible>
        <Row>
          <AppText variant="title" numberOfLines={1} style={styles.name}>
            {dealerName}
          </AppText>
          <AppText variant="title" isNumeric>
            {formatWholeMoney(salesTotal)}
          </AppText>
        </Row>
        <Row>
          <Column isFlexible>
            <AttainmentBar attainmentPct={attainmentPct} />
          </Column>
          <AppText variant="secondary" align="right" style={styles.attainment}>
            {attainment}
          </AppText>
        </Row>
      </Column>
    </Touchable>
  );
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
  name: { flex: 1 },
  // Equal widths keep the bars of all rows on one scale.
  attainment: { minWidth: sizes.attainmentLabel },
});
