import { useState } from 'react';

import { useBusiness } from '../../context/SessionContext';
import { useField } from '../../hooks/useField';
import { useNumberFormat } from '../../hooks/useNumberFormat';
import { parseAmount } from '../../utils/money';
import { AppText } from '../AppText';
import { FieldFrame } from './FieldFrame';
import { OutlinedInput } from './OutlinedInput';

/** Keeps the text as typed; the form's value is the API's decimal string. `unit` may be "%". */
export function AmountField({ form, name, label, hint, unit, ...inputProps }) {
  const { value, error, viewRef, inputRef, setValue, focusNextInput } = useField(form, name);
  const { currency } = useBusiness();
  const { decimalSeparator } = useNumberFormat();
  const [typedText, setTypedText] = useState('');
  const isTypedValue = parseAmount(typedText, decimalSeparator) === value;

  function handleChangeText(text) {
    setTypedText(text);
    setValue(parseAmount(text, decimalSeparator));
  }

  return (
    <FieldFrame ref={viewRef} label={label} hint={hint} error={error}>
      <OutlinedInput
        ref={inputRef}
        aria-label={label}
        value={isTypedValue ? typedText : (value ?? '').replace('.', decimalSeparator)}
        onChangeText={handleChangeText}
        onSubmitEditing={focusNextInput}
        hasError={Boolean(error)}
        inputMode="decimal"
        accessory={<AppText variant="secondary">{unit ?? currency}</AppText>}
        {...inputProps}
      />
    </FieldFrame>
  );
}
