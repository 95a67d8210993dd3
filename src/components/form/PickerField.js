import { useState } from 'react';

import { useField } from '../../hooks/useField';
import { FieldFrame } from './FieldFrame';
import { PickerButton } from './PickerButton';

/**
 * A field that opens `picker`, such as DealerPicker or LabelPicker, which gets the other props.
 * Its value is null, a label, or a record with `id` and `name`. With `emptyLabel`, such as
 * "All dealers", the choice is optional and can be cleared.
 */
export function PickerField({
  form,
  name,
  label,
  hint,
  emptyLabel,
  isDisabled,
  onChange,
  picker: Picker,
  ...pickerProps
}) {
  const { value, error: fieldError, viewRef, setValue } = useField(form, name);
  // An empty disabled field depends on another field, whose error is the one to act on.
  const error = isDisabled && !value ? undefined : fieldError;
  const [isOpen, setIsOpen] = useState(false);

  function selectValue(newValue) {
    setIsOpen(false);
    setValue(newValue);
    onChange?.(newValue);
  }

  return (
    <FieldFrame ref={viewRef} label={label} hint={hint} error={error}>
      <PickerButton
        label={label}
        text={value?.name ?? value}
        placeholder={emptyLabel}
        hasError={Boolean(error)}
        isDisabled={isDisabled}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Picker
          selectedIds={[value?.id ?? value]}
          headerAction={emptyLabel && value && { label: 'Clear', onPress: () => selectValue(null) }}
          onSelect={selectValue}
          onClose={() => setIsOpen(false)}
          {...pickerProps}
        />
      )}
    </FieldFrame>
  );
}
