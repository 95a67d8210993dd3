import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render, screen } from '@testing-library/react-native';

import { AndroidDatePicker } from './AndroidDatePicker';

const props = { mode: 'date', value: new Date(2026, 2, 10) };
const getDialogOptions = () => DateTimePickerAndroid.open.mock.lastCall[0];

beforeEach(() => jest.clearAllMocks());

test('does not reopen the dialog when its props change identity', () => {
  render(<AndroidDatePicker {...props} onConfirm={jest.fn()} />);

  screen.rerender(<AndroidDatePicker {...props} value={new Date()} onConfirm={jest.fn()} />);

  expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
});

test('passes the selected date to the latest onConfirm', () => {
  const onConfirm = jest.fn();
  const selectedDate = new Date(2026, 2, 24);
  render(<AndroidDatePicker {...props} onConfirm={jest.fn()} />);
  screen.rerender(<AndroidDatePicker {...props} onConfirm={onConfirm} />);

  getDialogOptions().onValueChange({}, selectedDate);

  expect(onConfirm).toHaveBeenCalledWith(selectedDate);
});

test('closes the dialog when unmounted', () => {
  render(<AndroidDatePicker {...props} />);

  screen.unmount();

  expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('date');
});
