import { getInvoice } from '../../api/billing';
import { FormLoader } from '../../components/form/FormLoader';
import { InvoiceForm } from './InvoiceForm';

export function InvoiceFormScreen({ route }) {
  const { invoiceId, dealer } = route.params ?? {};
  const title = invoiceId ? 'Edit draft' : 'New invoice';

  return (
    <FormLoader title={title} request={invoiceId && getInvoice(invoiceId)}>
      {(invoice) => <InvoiceForm title={title} invoice={invoice} initialDealer={dealer} />}
    </FormLoader>
  );
}
