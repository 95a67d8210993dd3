import { DateFilterFields } from '../../components/list/DateFilterFields';
import { DealerFilterField } from '../../components/list/DealerFilterField';

function BillingFilterFields({ form, dateLabel }) {
  return (
    <>
      <DealerFilterField form={form} />
      <DateFilterFields form={form} dateLabel={dateLabel} />
    </>
  );
}

export function InvoiceFilterFields({ form }) {
  return <BillingFilterFields form={form} dateLabel="Issued" />;
}

export function PaymentFilterFields({ form }) {
  return <BillingFilterFields form={form} dateLabel="Paid" />;
}
