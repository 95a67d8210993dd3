import { useField } from '../../hooks/useField';
import { FieldFrame } from './FieldFrame';
import { Select } from './Select';

export function SelectField({ form, name, label, hint, options }) {
  const { value, error, viewRef, setValue } = useField(form, name);
  return (
    <FieldFrame ref={viewRef} label={label} hint={hint} error={error}>
      <Select
        label={label}
        options={options}
        value={value}
        onChange={setValue}
        hasError={Boolean(error)}
      />
    </FieldFrame>
  );
}
