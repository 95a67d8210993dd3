import { Card } from '../../components/Card';
import { Column } from '../../components/Column';
import { Figure } from '../../components/Figure';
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
          <Figure value={formatMoney(order.total)} variant="headline" />
          <StatusBadge status={order.status} />
        </Row>
        {order.bookingDate && <BookingDateNote booking={order} />}
      </Column>
      <OrderProgress order={order} />
    </Card>
  );
}
