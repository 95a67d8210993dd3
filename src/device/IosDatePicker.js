import DateTimePicker from '@react-native-community/datetimepicker';
import { useState } from 'react';

import { PickerModal } from './PickerModal';

/** UIDatePicker displays an out-of-range value as the nearest bound but emits no change event. */
function clampDate(date, minimumDate, maximumDate) {
  if (minimumDate && date < minimumDate) return minimumDate;
  if (maximumDate && date > maximumDate) return maximumDate;
  return date;
}

/** @param {import('./index').DatePickerProps} props */
export function IosDatePicker({
  mode,
  value,
  minimumDate,
  maximumDate,
  isDark,
  onConfirm,
  ...modalProps
}) {
  const [selectedDate, setSelectedDate] = useState(clampDate(value, minimumDate, maximumDate));

  return (
    <PickerModal {...modalProps} onDone={() => onConfirm(selectedDate)}>
      <DateTimePicker
        mode={mode}
        display={mode === 'date' ? 'inline' : 'spinner'}
        value={selectedDate}
        minimumDate={minimumDate}
        maximumDate={maximumDate}
        accentColor={modalProps.accentColor}
        themeVariant={isDark ? 'dark' : 'light'}
        onValueChange={(_event, date) => setSelectedDate(date)}
      />
    </PickerModal>
  );
}
