import { useField } from '../../hooks/useField';
import { SegmentedControl } from '../SegmentedControl';
import { FieldFrame } from './FieldFrame';

export function SegmentedField({ form, name, label, isLabelHidden, options, onChange }) {
  const { value, error, viewRef, setValue } = useField(form, name);

  function handleChange(newValue) {
    setValue(newValue);
    onChange?.(newValue);
  }

  return (
    <FieldFrame ref={viewRef} label={isLabelHidden ? undefined : label} error={error}>
      <SegmentedControl label={label} options={options} value={value} onChange={handleChange} />
    </FieldFrame>
  );
}
