import { getOrder } from '../../api/orders';
import { FormLoader } from '../../components/form/FormLoader';
import { OrderForm } from './OrderForm';

export function OrderFormScreen({ route }) {
  const { orderId, ...initialValues } = route.params ?? {};

  return (
    <FormLoader title="Edit order" request={orderId && getOrder(orderId)}>
      {(order) => <OrderForm order={order} initialValues={initialValues} />}
    </FormLoader>
  );
}
