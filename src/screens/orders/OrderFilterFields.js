import { useWatch } from 'react-hook-form';

import { DateField } from '../../components/form/DateField';
import { FieldFrame } from '../../components/form/FieldFrame';
import { FieldRow } from '../../components/form/FieldRow';
import { PickerField } from '../../components/form/PickerField';
import { SegmentedControl } from '../../components/SegmentedControl';
import { DealerPicker } from '../../components/sheet/DealerPicker';
import { DATE_FIELDS, getDateField } from './orderFilters';

export function OrderFilterFields({ form }) {
  const filters = useWatch({ control: form.control });
  const { type, isDue, from, to } = filters;
  const dateFieldOptions = Object.entries(DATE_FIELDS)
    .filter(([value]) => value !== 'bookingDate' || type === 'booking')
    .map(([value, { label }]) => ({ value, label }));
  const selectDateField = (dateField) =>
    form.setValue('dateField', dateField === getDateField({ type }) ? null : dateField);

  return (
    <>
      <PickerField
        form={form}
        name="dealer"
        label="Dealer"
        emptyLabel="All dealers"
        picker={DealerPicker}
      />
      {!isDue && (
        <FieldFrame label="Date">
          <SegmentedControl
            label="Date"
            options={dateFieldOptions}
            value={getDateField(filters)}
            onChange={selectDateField}
          />
        </FieldFrame>
      )}
      <FieldRow>
        <DateField form={form} name="from" label="From" emptyLabel="Any date" maximum={to} />
        <DateField form={form} name="to" label="To" emptyLabel="Any date" minimum={from} />
      </FieldRow>
    </>
  );
}
