import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';

import { getCustomer } from '../../api/customers';
import { listOrders } from '../../api/orders';
import { Button } from '../../components/Button';
import { PagedList } from '../../components/list/PagedList';
import { Notice } from '../../components/Notice';
import { DealerLinkRow } from '../../components/records/DealerLinkRow';
import { OrderRow } from '../../components/records/OrderRow';
import { RowCard } from '../../components/RowCard';
import { DetailScreen } from '../../components/screen/DetailScreen';
import { HeaderButton } from '../../components/screen/HeaderButton';
import { Screen } from '../../components/screen/Screen';
import { Section } from '../../components/Section';
import { SkeletonRows } from '../../components/SkeletonRows';
import { StateMessage } from '../../components/StateMessage';
import { MODULES } from '../../constants/modules';
import { useApiQuery } from '../../hooks/useApiQuery';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import { CustomerContactCard } from './CustomerContactCard';

export function CustomerDetailScreen({ navigation, route }) {
  const { customerId } = route.params;
  const query = useApiQuery(getCustomer(customerId));
  const orderList = usePagedQuery(listOrders({ customerId }));
  const customer = query.data;
  if (!customer) return <DetailScreen title="Customer" query={query} />;

  const dealer = { id: customer.dealerId, name: customer.dealerName };
  const isSuspended = customer.dealerStatus === 'suspended';

  const editButton = (
    <HeaderButton
      icon={Pencil}
      label="Edit customer"
      needsConnection
      onPress={() => navigation.push('CustomerForm', { customerId })}
    />
  );
  const footer = isSuspended ? (
    <Notice tone="grey" message={`${dealer.name} is suspended and cannot take new orders.`} />
  ) : (
    <Button
      label="New order"
      icon={Plus}
      needsConnection
      onPress={() => navigation.push('OrderForm', { dealer, customer })}
    />
  );
  const header = (
    <>
      <CustomerContactCard customer={customer} />
      <RowCard>
        <DealerLinkRow record={customer} isSuspended={isSuspended} />
      </RowCard>
      <Section title="Order history" />
    </>
  );

  return (
    <Screen title="Customer" query={query} headerActions={editButton} footer={footer}>
      <PagedList
        list={orderList}
        header={header}
        row={OrderRow}
        rowProps={{ hidesCustomer: true }}
        skeleton={<SkeletonRows rowCount={3} />}
        emptyState={<StateMessage icon={MODULES.Orders.icon} title="No orders yet" isCompact />}
      />
    </Screen>
  );
}
