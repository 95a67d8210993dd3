import Undo2 from 'lucide-react-native/icons/undo-2';

import { RecordRow } from '../../components/RecordRow';
import { StatusBadge } from '../../components/StatusBadge';
import { Tile } from '../../components/Tile';
import { useBusiness } from '../../context/SessionContext';
import { useNumberFormat } from '../../hooks/useNumberFormat';
import { formatShortDay } from '../../utils/dates';
import { joinDetails } from '../../utils/text';
import { getPaymentMethod } from './paymentMethods';

/** `hidesInvoice` is for the invoice's own screen; the list of all payments is grouped by date. */
export function PaymentRow({ item: payment, hidesInvoice, onPress }) {
  const { currentDate } = useBusiness();
  const { formatMoney } = useNumberFormat();
  const isReversal = Boolean(payment.reversedPaymentId);
  const { label, icon } = isReversal
    ? { label: 'Reversal', icon: Undo2 }
    : getPaymentMethod(payment);
  const tone = isReversal || payment.reversed ? 'grey' : 'green';
  const note = payment.reversalReason ?? payment.reference;

  return (
    <RecordRow
      leading={<Tile icon={icon} tone={tone} size="smallAvatar" isRound />}
      title={hidesInvoice ? label : payment.dealerName}
      subtitle={
        hidesInvoice
          ? joinDetails(formatShortDay(payment.paidOn, currentDate), note)
          : joinDetails(payment.invoiceNumber, label)
      }
      value={formatMoney(payment.amount)}
      trailing={payment.reversed && <StatusBadge status="reversed" />}
      onPress={() => onPress(payment)}
    />
  );
}
