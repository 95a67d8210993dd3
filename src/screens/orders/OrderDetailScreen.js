import Pencil from 'lucide-react-native/icons/pencil';
import { useState } from 'react';

import { getOrder } from '../../api/orders';
import { Button } from '../../components/Button';
import { DetailScreen } from '../../components/screen/DetailScreen';
import { HeaderButton } from '../../components/screen/HeaderButton';
import { useApiQuery } from '../../hooks/useApiQuery';
import { FulfilOrderSheet } from './FulfilOrderSheet';
import { OrderActions } from './OrderActions';
import { OrderLinesSection } from './OrderLinesSection';
import { OrderLinksCard } from './OrderLinksCard';
import { OrderSummaryCard } from './OrderSummaryCard';
import { useNextDueBooking } from './useNextDueBooking';

export function OrderDetailScreen({ navigation, route }) {
  const { orderId } = route.params;
  const query = useApiQuery(getOrder(orderId));
  const order = query.data;
  const nextBooking = useNextDueBooking(order);
  const [isFulfilling, setIsFulfilling] = useState(false);

  const editButton = order?.status === 'pending' && (
    <HeaderButton
      icon={Pencil}
      label={`Edit ${order.type}`}
      needsConnection
      onPress={() => navigation.push('OrderForm', { orderId })}
    />
  );
  const actions = order?.allowedTransitions.length > 0 && (
    <OrderActions order={order} onFulfil={() => setIsFulfilling(true)} />
  );
  const nextButton = nextBooking && (
    <Button
      label="Open next due booking"
      onPress={() => navigation.replace('OrderDetail', { orderId: nextBooking.id })}
    />
  );

  return (
    <DetailScreen
      title={order?.number ?? 'Order'}
      query={query}
      headerActions={editButton}
      footer={actions || nextButton}
    >
      {() => (
        <>
          <OrderSummaryCard order={order} />
          <OrderLinksCard order={order} />
          <OrderLinesSection order={order} />
          {isFulfilling && (
            <FulfilOrderSheet order={order} onClose={() => setIsFulfilling(false)} />
          )}
        </>
      )}
    </DetailScreen>
  );
}
