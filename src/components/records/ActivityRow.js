import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { ACTIVITY_KINDS, RECORD_TYPE_ICONS } from '../../constants/activityKinds';
import { useNumberFormat } from '../../hooks/useNumberFormat';
import { formatElapsedTime, formatTimestamp } from '../../utils/dates';
import { joinDetails, preventLineBreaks } from '../../utils/text';
import { AppText } from '../AppText';
import { Column } from '../Column';
import { Row } from '../Row';
import { RowFrame } from '../RowFrame';
import { Tile } from '../Tile';
import { describeFieldChange } from './describeFieldChange';
import { getRecordRoute } from './recordRoutes';

/** `isCompact` leaves out the administrator and the old and new values. */
export function ActivityRow({ item: activity, hidesDealer, isCompact }) {
  const navigation = useNavigation();
  const numberFormat = useNumberFormat();
  const { kind, summary, amount, recordType, recordId, createdAt } = activity;
  const { icon, tone } = ACTIVITY_KINDS[kind];
  const recordIcon = kind === 'record_created' && RECORD_TYPE_ICONS[recordType];
  // The summary of a status change names the new status.
  const fieldChanges = activity.fieldChanges.filter(
    ({ field }) => kind !== 'status_changed' || field !== 'status',
  );
  const isRecordOpen = hidesDealer && recordType === 'dealer';
  const route = !isRecordOpen && getRecordRoute(recordType, recordId);
  const dealerName = !hidesDealer && activity.dealerName;
  const time = isCompact ? formatElapsedTime(createdAt) : formatTimestamp(createdAt);
  const name = isCompact ? dealerName : (activity.adminName ?? 'System');
  const details = joinDetails(name, preventLineBreaks(time));

  function renderChange(change) {
    const { label, oldText, newText } = describeFieldChange(change, numberFormat);
    return (
      <AppText key={change.field} variant="secondary">
        {label}: {oldText} → <AppText variant="label">{newText}</AppText>
      </AppText>
    );
  }

  return (
    <RowFrame onPress={route ? () => navigation.push(...route) : undefined}>
      <Tile icon={recordIcon || icon} tone={tone} size="smallAvatar" isRound />
      <Column isFlexible>
        <AppText variant="title" numberOfLines={isCompact ? 2 : undefined}>
          {summary}
        </AppText>
        {!isCompact && dealerName && <AppText variant="secondary">{dealerName}</AppText>}
        {!isCompact && fieldChanges.map(renderChange)}
        <Row isWrapping style={styles.footer}>
          <AppText variant="secondary" style={styles.details}>
            {details}
          </AppText>
          {amount !== null && (
            <AppText variant="label" isNumeric style={styles.amount}>
              {numberFormat.formatMoney(amount)}
            </AppText>
          )}
        </Row>
      </Column>
    </RowFrame>
  );
}

const styles = StyleSheet.create({
  footer: { rowGap: 0 },
  details: { flexShrink: 1 },
  amount: { marginLeft: 'auto' },
});
