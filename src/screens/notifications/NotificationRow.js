import { useNavigation } from '@react-navigation/native';

import { AppText } from '../../components/AppText';
import { RecordRow } from '../../components/RecordRow';
import { StatusBadge } from '../../components/StatusBadge';
import { useNumberFormat } from '../../hooks/useNumberFormat';
import { describeAudience, formatSendTime } from './descriptions';

export function NotificationRow({ item: notification }) {
  const navigation = useNavigation();
  const { formatCount, formatNumber } = useNumberFormat();
  const { id, title, status, readCount, recipientCount } = notification;

  return (
    <RecordRow
      title={title}
      subtitle={`${describeAudience(notification, formatCount)}\n${formatSendTime(notification)}`}
      lineCount={2}
      trailing={
        <>
          <StatusBadge status={status} />
          {status === 'sent' && (
            <AppText variant="caption" isNumeric>
              {formatNumber(readCount)} of {formatNumber(recipientCount)} read
            </AppText>
          )}
        </>
      }
      onPress={() => navigation.push('NotificationDetail', { notificationId: id })}
    />
  );
}
