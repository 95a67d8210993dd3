import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import { RecordRow } from '../../components/RecordRow';
import { iconSizes, spacing } from '../../constants/theme';
import { useNumberFormat } from '../../hooks/useNumberFormat';
import { formatTimestamp } from '../../utils/dates';
import { joinDetails } from '../../utils/text';
import { REASON_LABELS } from './movementReasons';

function describeMovement({ reason, delta, orderNumber, counterpartDealerName, note }) {
  const transferPhrase = `${delta > 0 ? 'from' : 'to'} ${counterpartDealerName ?? 'head office'}`;
  const label = REASON_LABELS[reason];
  return joinDetails(
    reason === 'transfer' ? `${label} ${transferPhrase}` : label,
    orderNumber,
    note,
  );
}

/** Returns the route name and params of the record that `movement` refers to, or null. */
export function getLinkedRoute({ orderId, counterpartDealerId }) {
  if (orderId) return ['OrderDetail', { orderId }];
  return counterpartDealerId ? ['DealerDetail', { dealerId: counterpartDealerId }] : null;
}

/** `reservesChevron` lines the quantities up with those of the rows that have a chevron. */
export function StockMovementRow({ item: movement, reservesChevron }) {
  const navigation = useNavigation();
  const { formatNumber } = useNumberFormat();
  const linkedRoute = getLinkedRoute(movement);
  const isAddition = movement.delta > 0;

  return (
    <RecordRow
      title={describeMovement(movement)}
      subtitle={joinDetails(formatTimestamp(movement.createdAt), movement.adminName)}
      // 0 lifts the limit, because no other screen shows the note.
      lineCount={0}
      trailing={
        <>
          <AppText variant="title" color={isAddition ? 'green' : 'text'} isNumeric>
            {`${isAddition ? '+' : '−'}${formatNumber(Math.abs(movement.delta))}`}
          </AppText>
          <AppText variant="secondary" isNumeric>
            {formatNumber(movement.qtyAfter)} on hand
          </AppText>
        </>
      }
      hasChevron={Boolean(linkedRoute)}
      style={reservesChevron && !linkedRoute && styles.unlinked}
      onPress={linkedRoute ? () => navigation.push(...linkedRoute) : undefined}
    />
  );
}

const styles = StyleSheet.create({
  unlinked: { paddingRight: spacing.lg + spacing.md + iconSizes.md },
});
