import { useCallback, useEffect, useRef } from 'react';
import { useController } from 'react-hook-form';

/** Registers a field of `form`. Attach `viewRef` to its frame and `inputRef` to a text input. */
export function useField(form, name) {
  const { field, fieldState } = useController({ control: form.control, name });
  const viewRef = useRef(null);
  const inputRef = useRef(null);
  const { fields, clearErrors } = form;
  const { onChange } = field;
  const hasError = Boolean(fieldState.error);

  const setValue = useCallback(
    (value) => {
      if (hasError) clearErrors(name);
      onChange(value);
    },
    [clearErrors, hasError, name, onChange],
  );

  useEffect(() => {
    fields.set(name, { viewRef, inputRef });
    return () => fields.delete(name);
  }, [fields, name]);

  return {
    value: field.value,
    error: fieldState.error?.message,
    viewRef,
    inputRef,
    setValue,

    focusNextInput() {
      const inputs = [...fields.values()].map((entry) => entry.inputRef.current).filter(Boolean);
      const nextInput = inputs[inputs.indexOf(inputRef.current) + 1];
      if (nextInput) nextInput.focus();
      else inputRef.current.blur();
    },
  };
}
