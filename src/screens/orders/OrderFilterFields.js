import { useWatch } from 'react-hook-form';

import { FieldFrame } from '../../components/form/FieldFrame';
import { DateFilterFields } from '../../components/list/DateFilterFields';
import { DealerFilterField } from '../../components/list/DealerFilterField';
import { SegmentedControl } from '../../components/SegmentedControl';
import { DATE_FIELDS, getDateField } from './orderFilters';

export function OrderFilterFields({ form }) {
  const filters = useWatch({ control: form.control });
  const { type, isDue } = filters;
  const dateField = getDateField(filters);
  const dateLabel = dateField === 'bookingDate' ? 'Due' : DATE_FIELDS[dateField].label;
  const dateFieldOptions = Object.entries(DATE_FIELDS)
    .filter(([value]) => value !== 'bookingDate' || type === 'booking')
    .map(([value, { label }]) => ({ value, label }));
  const selectDateField = (value) =>
    form.setValue('dateField', value === getDateField({ type }) ? null : value);

  return (
    <>
      <DealerFilterField form={form} />
      {!isDue && (
        <FieldFrame label="Date">
          <SegmentedControl
            label="Date"
            options={dateFieldOptions}
            value={dateField}
            onChange={selectDateField}
          />
        </FieldFrame>
      )}
      <DateFilterFields form={form} dateLabel={dateLabel} />
    </>
  );
}
