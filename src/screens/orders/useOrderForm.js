import { useNavigation } from '@react-navigation/native';

import { getOrder, saveOrder } from '../../api/orders';
import { useApiForm } from '../../hooks/useApiForm';
import { useCurrentDate } from '../../hooks/useCurrentDate';
import {
  ADD_PRODUCT_FIELD,
  buildNewValues,
  buildOrderBody,
  convertToValues,
} from './orderFormValues';
import { ORDER_TYPE_LABELS } from './orderTypes';

/** The form that edits `order` or, without one, creates an order from `initialValues`. */
export function useOrderForm(order, initialValues) {
  const navigation = useNavigation();
  const currentDate = useCurrentDate();
  const showOrder = (orderId) =>
    order ? navigation.goBack() : navigation.replace('OrderDetail', { orderId });

  return useApiForm({
    record: order,
    getValues: (record) => (record ? convertToValues(record) : buildNewValues(initialValues)),
    buildRequest: (values) => saveOrder(order?.id, buildOrderBody(values, currentDate)),
    reloadRequest: order && getOrder(order.id),
    fieldNames: { lines: ADD_PRODUCT_FIELD },
    successMessage: ({ type }) => `${ORDER_TYPE_LABELS[type]} ${order ? 'saved' : 'created'}`,
    onSuccess: ({ id }) => showOrder(id),
    onAlreadySaved: showOrder,
  });
}
