import CalendarClock from 'lucide-react-native/icons/calendar-clock';

import { Notice } from '../../components/Notice';
import { useNumberFormat } from '../../hooks/useNumberFormat';

/** `dueList` is the paged query of the due bookings. */
export function DueBookingsNotice({ dueList: { items, query }, onShow }) {
  const { formatCount } = useNumberFormat();
  const countText = formatCount(items.length, 'booking is', 'bookings are');

  return (
    <Notice
      tone="amber"
      icon={CalendarClock}
      message={`${query.hasNextPage ? 'More than ' : ''}${countText} due today or late.`}
      action={{ label: 'Show', 'aria-label': 'Show due bookings', onPress: onShow }}
    />
  );
}
