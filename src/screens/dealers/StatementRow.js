import { useNavigation } from '@react-navigation/native';

import { AppText } from '../../components/AppText';
import { RecordRow } from '../../components/RecordRow';
import { useBusiness } from '../../context/SessionContext';
import { useNumberFormat } from '../../hooks/useNumberFormat';
import { formatShortDay } from '../../utils/dates';
import { joinDetails } from '../../utils/text';

const TITLES = { invoice: 'Invoice', payment: 'Payment', reversal: 'Payment reversed' };

export function StatementRow({ item: entry }) {
  const navigation = useNavigation();
  const { currentDate } = useBusiness();
  const { formatMoney } = useNumberFormat();

  return (
    <RecordRow
      title={joinDetails(TITLES[entry.type], entry.reference)}
      subtitle={joinDetails(formatShortDay(entry.date, currentDate), entry.invoiceNumber)}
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
