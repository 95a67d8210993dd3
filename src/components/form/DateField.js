import Calendar from 'lucide-react-native/icons/calendar';
import { useState } from 'react';

import { useCurrentDate } from '../../hooks/useCurrentDate';
import { useField } from '../../hooks/useField';
import { convertToDay, formatDay, parseDay } from '../../utils/dates';
import { TextLink } from '../TextLink';
import { FieldFrame } from './FieldFrame';
import { PickerButton } from './PickerButton';
import { SystemDatePicker } from './SystemDatePicker';

/**
 * The value is a day (YYYY-MM-DD) or null. With `emptyLabel`, the date can be cleared.
 *
 * With `isTodayByDefault`, null is shown as the business date, which stays current while the form
 * is open; the form then sends `values[name] ?? currentDate`.
 */
export function DateField({ form, name, label, emptyLabel, isTodayByDefault, minimum, maximum }) {
  const { value, error, viewRef, setValue } = useField(form, name);
  const currentDate = useCurrentDate();
  const [isOpen, setIsOpen] = useState(false);
  const shownDay = value ?? (isTodayByDefault ? currentDate : null);
  const clearLink = emptyLabel && value && (
    <TextLink
      isAboveControl
      label="Clear"
      aria-label={`Clear ${label}`}
      onPress={() => setValue(null)}
    />
  );

  function selectDate(date) {
    setIsOpen(false);
    setValue(convertToDay(date));
  }

  return (
    <FieldFrame ref={viewRef} label={label} hint={clearLink} error={error}>
      <PickerButton
        label={label}
        text={shownDay && formatDay(shownDay)}
        placeholder={emptyLabel}
        icon={Calendar}
        hasError={Boolean(error)}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <SystemDatePicker
          mode="date"
          value={parseDay(value ?? currentDate)}
          minimumDate={minimum ? parseDay(minimum) : undefined}
          maximumDate={maximum ? parseDay(maximum) : undefined}
          onConfirm={selectDate}
          onCancel={() => setIsOpen(false)}
        />
      )}
    </FieldFrame>
  );
}
