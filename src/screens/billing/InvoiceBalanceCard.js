import { useNavigation } from '@react-navigation/native';
import Ban from 'lucide-react-native/icons/ban';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Column } from '../../components/Column';
import { Divider } from '../../components/Divider';
import { Figure } from '../../components/Figure';
import { KeyValueList } from '../../components/KeyValueList';
import { KeyValueRow } from '../../components/KeyValueRow';
import { Notice } from '../../components/Notice';
import { ProgressBar } from '../../components/ProgressBar';
import { Row } from '../../components/Row';
import { StatusBadge } from '../../components/StatusBadge';
import { useNumberFormat } from '../../hooks/useNumberFormat';
import { formatDay } from '../../utils/dates';
import { joinDetails, preventLineBreaks } from '../../utils/text';

function getHeadline({ status, amount, paidAmount, balance }) {
  if (status === 'paid') return { label: 'Amount paid', amount: paidAmount };
  if (status === 'draft' || status === 'void') return { label: 'Amount', amount };
  return { label: 'Balance due', amount: balance };
}

export function InvoiceBalanceCard({ invoice }) {
  const navigation = useNavigation();
  const { formatCount, formatMoney } = useNumberFormat();
  const { status, amount, paidAmount, overdue, dealerId, orderId } = invoice;
  const hasBalance = status !== 'draft' && status !== 'void';
  const isPaid = status === 'paid';
  const headline = getHeadline(invoice);
  const lateness = overdue && preventLineBreaks(`${formatCount(invoice.daysOverdue, 'day')} late`);

  return (
    <Card gap="lg">
      <Column gap="xs">
        <Row isSpread isWrapping>
          <AppText variant="secondary">{headline.label}</AppText>
          <Row gap="xs" isWrapping>
            {overdue && <StatusBadge status="overdue" />}
            {!(overdue && status === 'issued') && <StatusBadge status={status} />}
          </Row>
        </Row>
        <Figure value={formatMoney(headline.amount)} variant="headline" />
        {hasBalance && (
          <Column gap="sm">
            <ProgressBar fraction={isPaid ? 1 : paidAmount / amount} />
            <AppText variant="secondary">
              {isPaid
                ? 'Nothing left to pay'
                : `${formatMoney(paidAmount)} of ${formatMoney(amount)} paid`}
            </AppText>
          </Column>
        )}
      </Column>
      {status === 'void' && (
        <Notice tone="grey" icon={Ban} message={`Voided: ${invoice.voidReason}`} />
      )}
      <Divider />
      <KeyValueList>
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
        <KeyValueRow label="Due" value={joinDetails(formatDay(invoice.dueDate), lateness)} />
      </KeyValueList>
    </Card>
  );
}
