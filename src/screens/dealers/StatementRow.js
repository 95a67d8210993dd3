import { useNavigation } from '@react-navigation/native';

import { AppText } from '../../components/AppText';
import { RecordRow } from '../../components/RecordRow';
import { useBusiness } from '../../context/SessionContext';
import { useNumberFormat } from '../../hooks/useNumberFormat';
import { formatShortDay } from '../../utils/dates';
import { joinDetails } from '../../utils/text';

const PAYMENT_TITLES = { payment: 'Payment', reversal: 'Payment reversed' };

export function StatementRow({ item: entry }) {
  const navigation = useNavigation();
  const { currentDate } = useBusiness();
  const { formatMoney } = useNumberFormat();
  const isInvoice = entry.type === 'invoice';

  return (
    <RecordRow
      title={
        isInvoice ? entry.invoiceNumber : joinDetails(PAYMENT_TITLES[entry.type], entry.reference)
      }
      subtitle={joinDetails(
        formatShortDay(entry.date, currentDate),
        isInvoice ? 'Invoice' : entry.invoiceNumber,
      )}
      lineCount={2}
      trailing={
        <>
          <AppText variant="title" color={entry.type === 'payment' ? 'green' : 'text'} isNumeric>
            {formatMoney(entry.amount)}
          </AppText>
          <AppText variant="secondary">Balance {formatMoney(entry.balance)}</AppText>
        </>
      }
      onPress={() => navigation.push('InvoiceDetail', { invoiceId: entry.invoiceId })}
    />
  );
}
