import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import { StyleSheet } from 'react-native';

import { OPEN_ORDER_STATUSES } from '../../constants/orders';
import { useBusiness } from '../../context/SessionContext';
import { formatShortDay } from '../../utils/dates';
import { joinDetails } from '../../utils/text';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { Row } from '../Row';

const isBookingDue = ({ bookingDate, status }, currentDate) =>
  OPEN_ORDER_STATUSES.includes(status) && bookingDate <= currentDate;

function describeBookingDate(booking, currentDate) {
  const day = formatShortDay(booking.bookingDate, currentDate);
  if (!isBookingDue(booking, currentDate)) {
    return { text: `Booked for ${day}`, color: 'textSecondary' };
  }
  return booking.bookingDate === currentDate
    ? { text: 'Due today', color: 'amber' }
    : { text: joinDetails('Late', `due ${day}`), color: 'red' };
}

/** A booking's date and, while it is open, whether it is due or late. */
export function BookingDateNote({ booking, isHiddenUnlessDue }) {
  const { currentDate } = useBusiness();
  if (isHiddenUnlessDue && !isBookingDue(booking, currentDate)) return null;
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
