import { useNavigation } from '@react-navigation/native';

import { joinDetails } from '../../utils/text';
import { Avatar } from '../Avatar';
import { RecordRow } from '../RecordRow';
import { StatusBadge } from '../StatusBadge';

/** Opens the dealer that `record` belongs to. */
export function DealerLinkRow({ record: { dealerId, dealerName, dealerCode }, isSuspended }) {
  const navigation = useNavigation();
  return (
    <RecordRow
      leading={<Avatar name={dealerName} isMuted={isSuspended} />}
      title={dealerName}
      subtitle={joinDetails('Dealer', dealerCode)}
      trailing={isSuspended && <StatusBadge status="suspended" />}
      hasChevron
      onPress={() => navigation.push('DealerDetail', { dealerId })}
    />
  );
}
