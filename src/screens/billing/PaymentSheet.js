import { useNavigation } from '@react-navigation/native';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useState } from 'react';

import { Button } from '../../components/Button';
import { KeyValueList } from '../../components/KeyValueList';
import { KeyValueRow } from '../../components/KeyValueRow';
import { Notice } from '../../components/Notice';
import { Sheet } from '../../components/sheet/Sheet';
import { SheetBody } from '../../components/sheet/SheetBody';
import { SheetHeader } from '../../components/sheet/SheetHeader';
import { useNumberFormat } from '../../hooks/useNumberFormat';
import { formatDay, formatTimestamp } from '../../utils/dates';
import { getPaymentMethod } from './paymentMethods';
import { ReversePaymentSheet } from './ReversePaymentSheet';

export function PaymentSheet({ payment, hidesInvoice, onClose }) {
  const navigation = useNavigation();
  const { formatCount, formatMoney } = useNumberFormat();
  const [isReversing, setIsReversing] = useState(false);
  const { dealerId, invoiceId, receiptAmount, receiptPartCount } = payment;
  const isReversal = Boolean(payment.reversedPaymentId);
  const title = `${isReversal ? 'Reversal' : 'Payment'} of ${formatMoney(Math.abs(payment.amount))}`;

  function openRecord(routeName, params) {
    onClose();
    navigation.push(routeName, params);
  }

  if (isReversing) return <ReversePaymentSheet payment={payment} onClose={onClose} />;
  return (
    <Sheet label={title} onClose={onClose}>
      <SheetBody>
        <SheetHeader
          title={title}
          subtitle={`Recorded by ${payment.adminName} · ${formatTimestamp(payment.createdAt)}`}
        />
        <KeyValueList>
          <KeyValueRow
            label="Dealer"
            value={payment.dealerName}
            onPress={() => openRecord('DealerDetail', { dealerId })}
          />
          {!hidesInvoice && (
            <KeyValueRow
              label="Invoice"
              value={payment.invoiceNumber}
              onPress={() => openRecord('InvoiceDetail', { invoiceId })}
            />
          )}
          <KeyValueRow label="Paid on" value={formatDay(payment.paidOn)} />
          <KeyValueRow label="Method" value={getPaymentMethod(payment).label} />
          {payment.reference && <KeyValueRow label="Reference" value={payment.reference} />}
          {receiptPartCount > 1 && (
            <KeyValueRow
              label="Part of"
              value={`${formatMoney(receiptAmount)} over ${formatCount(receiptPartCount, 'invoice')}`}
            />
          )}
          {isReversal && <KeyValueRow label="Reason" value={payment.reversalReason} />}
        </KeyValueList>
        {payment.reversed && (
          <Notice tone="grey" icon={Undo2} message="This payment was reversed." />
        )}
        {!payment.reversed && !isReversal && (
          <Button
            label="Reverse payment"
            icon={Undo2}
            variant="tinted"
            needsConnection
            onPress={() => setIsReversing(true)}
          />
        )}
      </SheetBody>
    </Sheet>
  );
}
