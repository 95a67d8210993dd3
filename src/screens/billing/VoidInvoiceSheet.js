import { voidInvoice } from '../../api/billing';
import { useNumberFormat } from '../../hooks/useNumberFormat';
import { getInvoiceName } from '../../utils/invoices';
import { joinDetails } from '../../utils/text';
import { CorrectionSheet } from './CorrectionSheet';

export function VoidInvoiceSheet({ invoice, onClose }) {
  const { formatMoney } = useNumberFormat();
  const isDraft = invoice.status === 'draft';

  return (
    <CorrectionSheet
      title={`Void ${isDraft ? 'this draft' : getInvoiceName(invoice)}?`}
      subtitle={joinDetails(invoice.dealerName, formatMoney(invoice.amount))}
      effect={
        isDraft
          ? 'It can no longer be edited or issued.'
          : 'It will take no payments and count in no balance.'
      }
      submitLabel="Void invoice"
      buildRequest={(reason) => voidInvoice(invoice.id, reason)}
      successMessage="Invoice voided"
      onClose={onClose}
    />
  );
}
