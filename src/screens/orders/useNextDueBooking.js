import { useState } from 'react';

import { OPEN_ORDER_STATUSES } from '../../constants/orders';
import { useBusiness } from '../../context/SessionContext';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import { buildDueBookingsRequest } from './orderFilters';

/** Returns the oldest other due booking, once `order` has stopped being due on this screen. */
export function useNextDueBooking(order) {
  const { currentDate } = useBusiness();
  const [wasDue, setWasDue] = useState(false);
  const isDue =
    order?.type === 'booking' &&
    order.bookingDate <= currentDate &&
    OPEN_ORDER_STATUSES.includes(order.status);
  if (isDue && !wasDue) setWasDue(true);

  const { items } = usePagedQuery(wasDue && !isDue && buildDueBookingsRequest(currentDate));
  return items?.find(({ id }) => id !== order.id);
}
