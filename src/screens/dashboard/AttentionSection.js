import { useNavigation } from '@react-navigation/native';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import ClockAlert from 'lucide-react-native/icons/clock-alert';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

import { RecordRow } from '../../components/RecordRow';
import { RowCard } from '../../components/RowCard';
import { Section } from '../../components/Section';
import { Tile } from '../../components/Tile';
import { OPEN_ORDER_STATUSES } from '../../constants/orders';
import { useNumberFormat } from '../../hooks/useNumberFormat';
import { joinDetails } from '../../utils/text';

export function AttentionSection({ dashboard }) {
  const { push } = useNavigation();
  const { formatCount, formatNumber, formatWholeMoney } = useNumberFormat();
  const { overdueInvoiceCount, overCreditLimitCount, dueBookingCount } = dashboard;
  const unconfirmedCount = dashboard.unconfirmedDueBookingCount;

  const openDueBookings = () =>
    push('OrderList', {
      type: 'booking',
      status: OPEN_ORDER_STATUSES,
      dateField: 'bookingDate',
      to: dashboard.currentDate,
    });

  return (
    <Section title="Needs attention">
      <RowCard>
        {overdueInvoiceCount > 0 && (
          <RecordRow
            leading={<Tile icon={ClockAlert} tone="red" />}
            title={formatCount(overdueInvoiceCount, 'overdue invoice')}
            subtitle={joinDetails(
              formatWholeMoney(dashboard.overdueInvoiceTotal),
              `oldest ${formatCount(dashboard.oldestOverdueDays, 'day')}`,
            )}
            lineCount={2}
            hasChevron
            onPress={() => push('InvoiceList', { overdue: true, sort: 'dueDate' })}
          />
        )}
        {overCreditLimitCount > 0 && (
          <RecordRow
            leading={<Tile icon={TriangleAlert} tone="amber" />}
            title={`${formatCount(overCreditLimitCount, 'dealer')} over credit limit`}
            subtitle={dashboard.overCreditLimitDealerNames.join(', ')}
            lineCount={2}
            hasChevron
            onPress={() => push('DealerList', { overCreditLimit: true, sort: '-unpaidBalance' })}
          />
        )}
        {dueBookingCount > 0 && (
          <RecordRow
            leading={<Tile icon={CalendarClock} tone="blue" />}
            title={`${formatCount(dueBookingCount, 'booking')} due today or late`}
            subtitle={
              unconfirmedCount > 0
                ? `${formatNumber(unconfirmedCount)} still to confirm`
                : 'Confirmed and ready to fulfil'
            }
            lineCount={2}
            hasChevron
            onPress={openDueBookings}
          />
        )}
        {overdueInvoiceCount + overCreditLimitCount + dueBookingCount === 0 && (
          <RecordRow
            leading={<Tile icon={CircleCheck} tone="green" />}
            title="All clear"
            subtitle="Nothing is overdue, over its limit or due today."
            lineCount={2}
          />
        )}
      </RowCard>
    </Section>
  );
}
