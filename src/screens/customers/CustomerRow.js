import { useNavigation } from '@react-navigation/native';

import { Avatar } from '../../components/Avatar';
import { RecordRow } from '../../components/RecordRow';
import { joinDetails } from '../../utils/text';

export function CustomerRow({ item: customer }) {
  const navigation = useNavigation();
  return (
    <RecordRow
      leading={<Avatar name={customer.name} isRound />}
      title={customer.name}
      subtitle={joinDetails(customer.phone, customer.dealerName)}
      hasChevron
      onPress={() => navigation.push('CustomerDetail', { customerId: customer.id })}
    />
  );
}
