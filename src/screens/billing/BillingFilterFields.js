import { DateFilterFields } from '../../components/list/DateFilterFields';
import { DealerFilterField } from '../../components/list/DealerFilterField';

/** The filters that the invoice and payment lists share. */
export function BillingFilterFields({ form }) {
  return (
    <>
      <DealerFilterField form={form} />
      <DateFilterFields form={form} />
    </>
  );
}
