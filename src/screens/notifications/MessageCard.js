import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Divider } from '../../components/Divider';
import { KeyValueRow } from '../../components/KeyValueRow';
import { Notice } from '../../components/Notice';
import { Row } from '../../components/Row';
import { StatusBadge } from '../../components/StatusBadge';
import { useNumberFormat } from '../../hooks/useNumberFormat';
import { describeAudience, formatSendTime } from './descriptions';

const TIME_LABELS = {
  sent: 'Sent at',
  scheduled: 'Scheduled for',
  failed: 'Was due',
  cancelled: 'Was due',
};

export function MessageCard({ notification }) {
  const { formatCount } = useNumberFormat();
  const { title, body, status, failureReason, sentByName } = notification;

  return (
    <Card>
      <Row>
        <StatusBadge status={status} />
      </Row>
      <AppText variant="figure" role="heading">
        {title}
      </AppText>
      <AppText selectable>{body}</AppText>
      {failureReason && <Notice message={`Not sent. ${failureReason}`} />}
      <Divider />
      <KeyValueRow label="To" value={describeAudience(notification, formatCount)} />
      <KeyValueRow label="From" value={sentByName} />
      <KeyValueRow label={TIME_LABELS[status]} value={formatSendTime(notification)} />
    </Card>
  );
}
