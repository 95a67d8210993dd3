export const ORDER_TYPE_LABELS = { order: 'Order', booking: 'Booking' };
