import { useNavigation } from '@react-navigation/native';

import { useBusiness } from '../../context/SessionContext';
import { useNumberFormat } from '../../hooks/useNumberFormat';
import { formatShortDay } from '../../utils/dates';
import { getInvoiceName, isInvoiceUnpaid } from '../../utils/invoices';
import { joinDetails } from '../../utils/text';
import { RecordRow } from '../RecordRow';
import { StatusBadge } from '../StatusBadge';

/** An unpaid invoice shows its balance, and any other its amount. */
export function InvoiceRow({ item: invoice, hidesDealer }) {
  const navigation = useNavigation();
  const { currentDate } = useBusiness();
  const { formatCount, formatMoney } = useNumberFormat();
  const isUnpaid = isInvoiceUnpaid(invoice);
  const name = getInvoiceName(invoice);

  function describeDate() {
    if (invoice.overdue) return `${formatCount(invoice.daysOverdue, 'day')} late`;
    if (isUnpaid) return `due ${formatShortDay(invoice.dueDate, currentDate)}`;
    return formatShortDay(invoice.issueDate, currentDate);
  }

  return (
    <RecordRow
      title={hidesDealer ? name : invoice.dealerName}
      subtitle={joinDetails(hidesDealer ? invoice.orderNumber : name, describeDate())}
      value={formatMoney(isUnpaid ? invoice.balance : invoice.amount)}
      trailing={<StatusBadge status={invoice.overdue ? 'overdue' : invoice.status} />}
      onPress={() => navigation.push('InvoiceDetail', { invoiceId: invoice.id })}
    />
  );
}
