import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import { Column } from '../../components/Column';
import { AttainmentBar } from '../../components/records/AttainmentBar';
import { Row } from '../../components/Row';
import { RowFrame } from '../../components/RowFrame';
import { sizes } from '../../constants/theme';
import { useNumberFormat } from '../../hooks/useNumberFormat';

export function TopDealerRow({ item: { dealerId, dealerName, salesTotal, attainmentPct }, rank }) {
  const navigation = useNavigation();
  const { formatAttainment, formatWholeMoney } = useNumberFormat();
  const attainment =
    attainmentPct === null ? 'No target' : `${formatAttainment(attainmentPct)} of target`;

  return (
    <RowFrame onPress={() => navigation.push('DealerDetail', { dealerId })}>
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
    </RowFrame>
  );
}

const styles = StyleSheet.create({
  name: { flex: 1 },
  // Equal widths keep the bars of all rows on one scale.
  attainment: { minWidth: sizes.attainmentLabel },
});
