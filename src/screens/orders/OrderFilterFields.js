import { useWatch } from 'react-hook-form';

import { FieldFrame } from '../../components/form/FieldFrame';
import { DateFilterFields } from '../../components/list/DateFilterFields';
import { DealerFilterField } from '../../components/list/DealerFilterField';
import { SegmentedControl } from '../../components/SegmentedControl';
import { DATE_FIELDS, getDateField } from './orderFilters';

export function OrderFilterFields({ form }) {
  const filters = useWatch({ control: form.control });
  const { type, isDue } = filters;
  const dateFieldOptions = Object.entries(DATE_FIELDS)
    .filter(([value]) => value !== 'bookingDate' || type === 'booking')
    .map(([value, { label }]) => ({ value, label }));
  const selectDateField = (dateField) =>
    form.setValue('dateField', dateField === getDateField({ type }) ? null : dateField);

  return (
    <>
      <DealerFilterField form={form} />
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
      <DateFilterFields form={form} />
    </>
  );
}
