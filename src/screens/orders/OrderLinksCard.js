import { useNavigation } from '@react-navigation/native';
import User from 'lucide-react-native/icons/user';

import { RecordRow } from '../../components/RecordRow';
import { DealerLinkRow } from '../../components/records/DealerLinkRow';
import { RowCard } from '../../components/RowCard';
import { Tile } from '../../components/Tile';
import { MODULES } from '../../constants/modules';
import { joinDetails } from '../../utils/text';

export function OrderLinksCard({ order }) {
  const navigation = useNavigation();
  const { customerId, invoiceId } = order;

  return (
    <RowCard>
      <RecordRow
        leading={<Tile icon={User} />}
        title={order.customerName}
        subtitle={joinDetails('Customer', order.customerPhone)}
        hasChevron
        onPress={() => navigation.push('CustomerDetail', { customerId })}
      />
      <DealerLinkRow record={order} isSuspended={order.dealerStatus === 'suspended'} />
      {invoiceId && (
        <RecordRow
          leading={<Tile icon={MODULES.Billing.icon} />}
          title={order.invoiceNumber}
          subtitle="Invoice"
          hasChevron
          onPress={() => navigation.push('InvoiceDetail', { invoiceId })}
        />
      )}
    </RowCard>
  );
}
