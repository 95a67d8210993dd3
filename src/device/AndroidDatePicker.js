import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';

/**
 * The system dialog, which takes its colours from the config plugin in app.json. It uses the
 * imperative API, because the library's component resets the selection whenever a callback prop
 * changes identity.
 *
 * @param {import('./index').DatePickerProps} props
 */
export function AndroidDatePicker({ mode, value, minimumDate, maximumDate, onConfirm, onCancel }) {
  const handleValueChange = useEffectEvent((_event, date) => onConfirm(date));
  const handleDismiss = useEffectEvent(() => onCancel());
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode,
      value,
      minimumDate,
      maximumDate,
      onValueChange: (event, date) => handleValueChange(event, date),
      onDismiss: () => handleDismiss(),
    }),
  );

  useEffect(() => {
    openDialog();
    return () => {
      DateTimePickerAndroid.dismiss(mode);
    };
  }, [mode]);

  return null;
}
