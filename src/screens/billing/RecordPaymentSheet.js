import { recordInvoicePayment } from '../../api/billing';
import { FormSheet } from '../../components/form/FormSheet';
import { useBusiness } from '../../context/SessionContext';
import { useApiForm } from '../../hooks/useApiForm';
import { getInvoiceName } from '../../utils/invoices';
import { joinDetails } from '../../utils/text';
import { NEW_PAYMENT, PaymentFields } from './PaymentFields';

export function RecordPaymentSheet({ invoice, onClose }) {
  const { currentDate } = useBusiness();
  const form = useApiForm({
    getValues: () => NEW_PAYMENT,
    buildRequest: (values) =>
      recordInvoicePayment(invoice.id, { ...values, paidOn: values.paidOn ?? currentDate }),
    successMessage: ({ status }) => (status === 'paid' ? 'Paid in full' : 'Payment recorded'),
    onSuccess: onClose,
    onAlreadySaved: onClose,
  });

  return (
    <FormSheet
      form={form}
      title="Record payment"
      subtitle={joinDetails(getInvoiceName(invoice), invoice.dealerName)}
      submitLabel="Save payment"
      onClose={onClose}
    >
      <PaymentFields form={form} balance={invoice.balance} earliestDate={invoice.issueDate} />
    </FormSheet>
  );
}
