import { useWatch } from 'react-hook-form';

import { DateField } from '../form/DateField';
import { FieldRow } from '../form/FieldRow';

/** The `from` and `to` filters of a Filter sheet. Each limits the other. */
export function DateFilterFields({ form }) {
  const [from, to] = useWatch({ control: form.control, name: ['from', 'to'] });
  return (
    <FieldRow>
      <DateField form={form} name="from" label="From" emptyLabel="Any date" maximum={to} />
      <DateField form={form} name="to" label="To" emptyLabel="Any date" minimum={from} />
    </FieldRow>
  );
}
