import { useNavigation } from '@react-navigation/native';

import { Avatar } from '../../components/Avatar';
import { Badge } from '../../components/Badge';
import { RecordRow } from '../../components/RecordRow';
import { formatTimestamp } from '../../utils/dates';

export function RecipientRow({ item: { dealerId, dealerName, dealerCode, readAt } }) {
  const navigation = useNavigation();

  return (
    <RecordRow
      leading={<Avatar name={dealerName} />}
      title={dealerName}
      subtitle={readAt ? formatTimestamp(readAt) : dealerCode}
      trailing={readAt ? <Badge label="Read" tone="green" /> : <Badge label="Unread" tone="grey" />}
      onPress={() => navigation.push('DealerDetail', { dealerId })}
    />
  );
}
