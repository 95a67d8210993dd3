import { useNavigation } from '@react-navigation/native';
import Ban from 'lucide-react-native/icons/ban';

import { AppText } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { Column } from '../../components/Column';
import { Divider } from '../../components/Divider';
import { Figure } from '../../components/Figure';
import { KeyValueRow } from '../../components/KeyValueRow';
import { Notice } from '../../components/Notice';
import { ProgressBar } from '../../components/ProgressBar';
import { Row } from '../../components/Row';
import { StatusBadge } from '../../components/StatusBadge';
import { useNumberFormat } from '../../hooks/useNumberFormat';
import { formatDay } from '../../utils/dates';

export function InvoiceBalanceCard({ invoice }) {
  const navigation = useNavigation();
  const { formatCount, formatMoney } = useNumberFormat();
  const { status, amount, paidAmount, dealerId, orderId } = invoice;
  const hasBalance = status !== 'draft' && status !== 'void';

  return (
    <Card>
      <Column gap="xs">
        <Row isSpread isWrapping>
          <AppText variant="secondary">{hasBalance ? 'Balance due' : 'Amount'}</AppText>
          <Row gap="xs" isWrapping>
            {invoice.overdue && (
              <Badge tone="red" label={`${formatCount(invoice.daysOverdue, 'day')} overdue`} />
            )}
            <StatusBadge status={status} />
          </Row>
        </Row>
        <Figure value={formatMoney(hasBalance ? invoice.balance : amount)} variant="headline" />
        {hasBalance && (
          <Column gap="sm">
            <ProgressBar fraction={status === 'paid' ? 1 : paidAmount / amount} />
            <AppText variant="secondary">
              {formatMoney(paidAmount)} of {formatMoney(amount)} paid
            </AppText>
          </Column>
        )}
      </Column>
      {status === 'void' && (
        <Notice tone="grey" icon={Ban} message={`Voided: ${invoice.voidReason}`} />
      )}
      <Divider />
      <KeyValueRow
        label="Dealer"
        value={invoice.dealerName}
        onPress={() => navigation.push('DealerDetail', { dealerId })}
      />
      {orderId && (
        <KeyValueRow
          label="Order"
          value={invoice.orderNumber}
          onPress={() => navigation.push('OrderDetail', { orderId })}
        />
      )}
      <KeyValueRow label={hasBalance ? 'Issued' : 'Dated'} value={formatDay(invoice.issueDate)} />
      <KeyValueRow label="Due" value={formatDay(invoice.dueDate)} />
    </Card>
  );
}
