import { format } from 'date-fns/format';
import { useState } from 'react';

import { PickerModal } from '../../src/device/PickerModal';

const INPUT_FORMATS = { date: 'yyyy-MM-dd', time: 'HH:mm' };
const INPUT_LABELS = { date: 'Date', time: 'Time' };

/** @param {import('../../src/device').DatePickerProps} props */
export function BrowserDatePicker({
  mode,
  value,
  minimumDate,
  maximumDate,
  isDark,
  onConfirm,
  ...modalProps
}) {
  const [text, setText] = useState(format(value, INPUT_FORMATS[mode]));
  const [isValid, setIsValid] = useState(true);
  const formatBound = (date) =>
    date && mode === 'date' ? format(date, INPUT_FORMATS.date) : undefined;

  function handleChange({ target }) {
    setText(target.value);
    setIsValid(target.validity.valid);
  }

  // Like the native pickers, keeps the part of `value` that `mode` does not edit.
  function handleDone() {
    const date = mode === 'date' ? text : format(value, INPUT_FORMATS.date);
    const time = mode === 'time' ? text : format(value, INPUT_FORMATS.time);
    onConfirm(new Date(`${date}T${time}`));
  }

  return (
    <PickerModal {...modalProps} isDoneDisabled={!isValid} onDone={handleDone}>
      <input
        required
        aria-label={INPUT_LABELS[mode]}
        type={mode}
        value={text}
        min={formatBound(minimumDate)}
        max={formatBound(maximumDate) ?? '9999-12-31'}
        style={{ ...inputStyle, colorScheme: isDark ? 'dark' : 'light' }}
        onChange={handleChange}
      />
    </PickerModal>
  );
}

const inputStyle = {
  margin: 16,
  padding: 12,
  border: '1px solid GrayText',
  borderRadius: 12,
  background: 'transparent',
  font: '18px system-ui',
};
