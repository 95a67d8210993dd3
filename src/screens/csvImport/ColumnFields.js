import { useWatch } from 'react-hook-form';

import { SelectField } from '../../components/form/SelectField';
import { DefaultValueField } from './DefaultValueField';

/** The column that `field` is read from and, while it has none, its default value. */
export function ColumnFields({ form, field, layout: { headers, exampleCells } }) {
  const name = `columnMapping.${field.name}`;
  const header = useWatch({ control: form.control, name });
  const options = [
    { value: null, label: 'No column' },
    ...headers.map((value) => ({ value, label: `Column “${value}”` })),
  ];

  return (
    <>
      <SelectField
        form={form}
        name={name}
        label={field.label}
        hint={header && exampleCells[header] ? `e.g. ${exampleCells[header]}` : undefined}
        options={options}
      />
      {!header && field.allowsDefault && <DefaultValueField form={form} field={field} />}
    </>
  );
}
