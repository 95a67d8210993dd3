import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import { StyleSheet } from 'react-native';

import { OPEN_ORDER_STATUSES } from '../../constants/orders';
import { useBusiness } from '../../context/SessionContext';
import { formatShortDay } from '../../utils/dates';
import { joinDetails } from '../../utils/text';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { Row } from '../Row';

function describeBookingDate({ bookingDate, status }, currentDate) {
  const day = formatShortDay(bookingDate, currentDate);
  if (!OPEN_ORDER_STATUSES.includes(status) || bookingDate > currentDate) {
    return { text: `Booked for ${day}`, color: 'textSecondary' };
  }
  return bookingDate === currentDate
    ? { text: 'Due today', color: 'amber' }
    : { text: joinDetails('Late', `due ${day}`), color: 'red' };
}

/** A booking's date and, while it is open, whether it is due or late. */
export function BookingDateNote({ booking }) {
  const { currentDate } = useBusiness();
  const { text, color } = describeBookingDate(booking, currentDate);

  return (
    <Row gap="xs">
      <Icon source={CalendarClock} size="xs" color={color} />
      <AppText variant="note" color={color} style={styles.text}>
        {text}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({ text: { flexShrink: 1 } });
