import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Figure } from '../../components/Figure';
import { ProgressBar } from '../../components/ProgressBar';
import { Row } from '../../components/Row';
import { useNumberFormat } from '../../hooks/useNumberFormat';
import { DELIVERY_NOTE } from './descriptions';

export function DeliveryCard({ notification: { recipientCount, readCount } }) {
  const { formatNumber } = useNumberFormat();

  return (
    <Card>
      <Row testID="delivery-counts">
        <Figure label="Recipients" value={formatNumber(recipientCount)} isFlexible />
        <Figure label="Read" value={formatNumber(readCount)} isFlexible />
        <Figure label="Unread" value={formatNumber(recipientCount - readCount)} isFlexible />
      </Row>
      <ProgressBar fraction={readCount / recipientCount} />
      <AppText variant="secondary">{DELIVERY_NOTE}</AppText>
    </Card>
  );
}
