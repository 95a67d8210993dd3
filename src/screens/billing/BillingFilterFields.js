import { useWatch } from 'react-hook-form';

import { DateField } from '../../components/form/DateField';
import { FieldRow } from '../../components/form/FieldRow';
import { PickerField } from '../../components/form/PickerField';
import { DealerPicker } from '../../components/sheet/DealerPicker';

/** The filters that the invoice and payment lists share. */
export function BillingFilterFields({ form }) {
  const [from, to] = useWatch({ control: form.control, name: ['from', 'to'] });
  return (
    <>
      <PickerField
        form={form}
        name="dealer"
        label="Dealer"
        emptyLabel="All dealers"
        picker={DealerPicker}
      />
      <FieldRow>
        <DateField form={form} name="from" label="From" emptyLabel="Any date" maximum={to} />
        <DateField form={form} name="to" label="To" emptyLabel="Any date" minimum={from} />
      </FieldRow>
    </>
  );
}
