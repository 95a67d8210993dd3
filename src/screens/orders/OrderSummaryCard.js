import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Column } from '../../components/Column';
import { BookingDateNote } from '../../components/records/BookingDateNote';
import { Row } from '../../components/Row';
import { StatusBadge } from '../../components/StatusBadge';
import { useNumberFormat } from '../../hooks/useNumberFormat';
import { OrderProgress } from './OrderProgress';

export function OrderSummaryCard({ order }) {
  const { formatMoney } = useNumberFormat();
  return (
    <Card>
      <Column>
        <Row isSpread isWrapping>
          <AppText variant="headline" isNumeric>
            {formatMoney(order.total)}
          </AppText>
          <StatusBadge status={order.status} />
        </Row>
        {order.bookingDate && <BookingDateNote booking={order} />}
      </Column>
      <OrderProgress order={order} />
    </Card>
  );
}
