import { useNavigation } from '@react-navigation/native';

import { useBusiness } from '../../context/SessionContext';
import { useNumberFormat } from '../../hooks/useNumberFormat';
import { formatRelativeDay } from '../../utils/dates';
import { joinDetails } from '../../utils/text';
import { RecordRow } from '../RecordRow';
import { StatusBadge } from '../StatusBadge';
import { BookingDateNote } from './BookingDateNote';

/** `hidesDealer` and `hidesCustomer` show the order's date instead of the dealer's name. */
export function OrderRow({ item: order, hidesDealer, hidesCustomer, isUnderBookingDate }) {
  const navigation = useNavigation();
  const { currentDate } = useBusiness();
  const { formatMoney } = useNumberFormat();
  const createdDay =
    (hidesDealer || hidesCustomer) && formatRelativeDay(order.createdOn, currentDate);
  const subtitle = joinDetails(order.number, hidesDealer ? createdDay : order.dealerName);

  return (
    <RecordRow
      title={hidesCustomer ? order.number : order.customerName}
      subtitle={hidesCustomer ? createdDay : subtitle}
      footnote={
        order.bookingDate && (
          <BookingDateNote booking={order} isHiddenUnlessDue={isUnderBookingDate} />
        )
      }
      value={formatMoney(order.total)}
      trailing={<StatusBadge status={order.status} />}
      onPress={() => navigation.push('OrderDetail', { orderId: order.id })}
    />
  );
}
