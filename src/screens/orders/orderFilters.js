import { listOrders } from '../../api/orders';
import { OPEN_ORDER_STATUSES } from '../../constants/orders';
import { STATUSES } from '../../constants/statuses';
import { formatDay, formatDayRange } from '../../utils/dates';

export const DEFAULT_FILTERS = {
  status: [],
  isDue: false,
  dealer: null,
  customer: null,
  dateField: null,
  from: null,
  to: null,
};

export const DEFAULT_VIEW = { type: 'order' };

/** `dayKey` names the field of an order that holds this date as a business day. */
export const DATE_FIELDS = {
  createdAt: { label: 'Placed', dayKey: 'createdOn' },
  bookingDate: { label: 'Booked for', dayKey: 'bookingDate' },
  fulfilledOn: { label: 'Fulfilled', dayKey: 'fulfilledOn' },
};

export function getDateField({ type, dateField, isDue }) {
  if (isDue) return 'bookingDate';
  return dateField ?? (type === 'booking' ? 'bookingDate' : 'createdAt');
}

/** The open bookings dated `currentDate` or earlier, oldest first. */
export function buildDueBookingsRequest(currentDate, { to, ...filters } = {}) {
  return listOrders({
    ...filters,
    type: 'booking',
    status: OPEN_ORDER_STATUSES,
    dateField: 'bookingDate',
    to: to && to < currentDate ? to : currentDate,
    sort: 'date',
  });
}

/** Open bookings are listed soonest first, and everything else newest first. */
export function buildOrderListRequest({ isDue, ...filters }, currentDate) {
  if (isDue) return buildDueBookingsRequest(currentDate, filters);
  const dateField = getDateField(filters);
  const isOpenOnly =
    filters.status?.length > 0 &&
    filters.status.every((status) => OPEN_ORDER_STATUSES.includes(status));
  const sort = dateField === 'bookingDate' && isOpenOnly ? 'date' : '-date';
  return listOrders({ ...filters, dateField, sort });
}

export function listStatusChips(type) {
  const buildChip = (label, status, isDue = false) => ({ label, values: { status, isDue } });
  return [
    buildChip('All', []),
    ...(type === 'booking' ? [buildChip('Due', [], true)] : []),
    buildChip('Open', OPEN_ORDER_STATUSES),
    ...['pending', 'confirmed', 'fulfilled', 'cancelled'].map((status) =>
      buildChip(STATUSES[status].label, [status]),
    ),
  ];
}

function describeDates({ from, to, ...filters }) {
  const { label } = DATE_FIELDS[getDateField(filters)];
  if (from && to) return `${label} ${formatDayRange(from, to)}`;
  if (from) return `${label} ${formatDay(from)} or later`;
  if (to) return `${label} ${formatDay(to)} or earlier`;
  return filters.dateField && `By date ${label.toLowerCase()}`;
}

/** Returns one phrase for each applied filter that no chip or segment shows. */
export const describeFilters = (filters) =>
  [filters.dealer?.name, filters.customer?.name, describeDates(filters)].filter(Boolean);
