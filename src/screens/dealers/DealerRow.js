import { useNavigation } from '@react-navigation/native';

import { Avatar } from '../../components/Avatar';
import { RecordRow } from '../../components/RecordRow';
import { StatusBadge } from '../../components/StatusBadge';
import { useNumberFormat } from '../../hooks/useNumberFormat';
import { joinDetails } from '../../utils/text';

export function DealerRow({ item: dealer, showsBalance }) {
  const navigation = useNavigation();
  const { formatWholeMoney } = useNumberFormat();

  return (
    <RecordRow
      leading={<Avatar name={dealer.name} isMuted={dealer.status === 'suspended'} />}
      title={dealer.name}
      subtitle={joinDetails(dealer.code, dealer.city)}
      value={formatWholeMoney(showsBalance ? dealer.unpaidBalance : dealer.monthSales)}
      trailing={<StatusBadge status={dealer.status} />}
      onPress={() => navigation.push('DealerDetail', { dealerId: dealer.id })}
    />
  );
}
