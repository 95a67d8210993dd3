import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { ACTIVITY_KINDS } from '../../constants/activityKinds';
import { useNumberFormat } from '../../hooks/useNumberFormat';
import { formatElapsedTime, formatTimestamp } from '../../utils/dates';
import { joinDetails } from '../../utils/text';
import { AppText } from '../AppText';
import { Column } from '../Column';
import { Row } from '../Row';
import { RowFrame } from '../RowFrame';
import { Tile } from '../Tile';
import { describeFieldChange } from './describeFieldChange';
import { getRecordRoute } from './recordRoutes';

const NO_BREAK_SPACE = '\u00A0';

/** `isCompact` leaves out the administrator and the old and new values. */
export function ActivityRow({ item: activity, hidesDealer, isCompact }) {
  const navigation = useNavigation();
  const numberFormat = useNumberFormat();
  const { kind, summary, amount, recordType, recordId, createdAt } = activity;
  const { icon, tone } = ACTIVITY_KINDS[kind];
  const isRecordOpen = hidesDealer && recordType === 'dealer';
  const route = !isRecordOpen && getRecordRoute(recordType, recordId);
  const dealerName = !hidesDealer && activity.dealerName;
  const time = isCompact ? formatElapsedTime(createdAt) : formatTimestamp(createdAt);
  const name = isCompact ? dealerName : (activity.adminName ?? 'System');
  const details = joinDetails(name, time.replaceAll(' ', NO_BREAK_SPACE));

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
      <Tile icon={icon} tone={tone} size="smallAvatar" isRound />
      <Column isFlexible>
        <AppText variant="title" numberOfLines={isCompact ? 2 : undefined}>
          {summary}
        </AppText>
        {!isCompact && dealerName && <AppText variant="secondary">{dealerName}</AppText>}
        {!isCompact && activity.fieldChanges.map(renderChange)}
        <Row style={styles.footer}>
          <AppText variant="secondary" style={styles.details}>
            {details}
          </AppText>
          {amount !== null && (
            <AppText variant="label" isNumeric>
              {numberFormat.formatMoney(amount)}
            </AppText>
          )}
        </Row>
      </Column>
    </RowFrame>
  );
}

const styles = StyleSheet.create({
  footer: { alignItems: 'flex-start' },
  details: { flex: 1 },
});
