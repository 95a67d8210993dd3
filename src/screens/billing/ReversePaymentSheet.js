import { reversePayment } from '../../api/billing';
import { useNumberFormat } from '../../hooks/useNumberFormat';
import { formatDay } from '../../utils/dates';
import { joinDetails } from '../../utils/text';
import { CorrectionSheet } from './CorrectionSheet';

/** The server reverses every part of the payment's receipt together. */
export function ReversePaymentSheet({ payment, onClose }) {
  const { formatCount, formatMoney } = useNumberFormat();
  const receiptAmount = formatMoney(payment.receiptAmount);
  const effect =
    payment.receiptPartCount > 1
      ? `This is part of one payment of ${receiptAmount} over ${formatCount(payment.receiptPartCount, 'invoice')}. All of it will be reversed and owed again.`
      : `${receiptAmount} will be owed again on ${payment.invoiceNumber}.`;

  return (
    <CorrectionSheet
      title={`Reverse ${receiptAmount}?`}
      subtitle={joinDetails(payment.dealerName, formatDay(payment.paidOn), payment.reference)}
      effect={effect}
      submitLabel="Reverse payment"
      buildRequest={(reason) => reversePayment(payment.id, reason)}
      successMessage="Payment reversed"
      onClose={onClose}
    />
  );
}
