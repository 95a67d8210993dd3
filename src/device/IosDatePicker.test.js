import { fireEvent, render, screen } from '@testing-library/react-native';

import { IosDatePicker } from './IosDatePicker';

function renderPicker(props) {
  const callbacks = { onConfirm: jest.fn(), onCancel: jest.fn() };
  render(<IosDatePicker mode="date" value={new Date(2026, 2, 10)} {...callbacks} {...props} />);
  return callbacks;
}

const selectDate = (date) =>
  fireEvent(screen.UNSAFE_getByType('DateTimePicker'), 'valueChange', {}, date);

test('Done confirms the selected date', () => {
  const { onConfirm } = renderPicker();
  selectDate(new Date(2026, 2, 24));

  fireEvent.press(screen.getByRole('button', { name: 'Done' }));

  expect(onConfirm).toHaveBeenCalledWith(new Date(2026, 2, 24));
});

test('Cancel discards the selected date', () => {
  const { onConfirm, onCancel } = renderPicker();
  selectDate(new Date(2026, 2, 24));

  fireEvent.press(screen.getByRole('button', { name: 'Cancel' }));

  expect(onCancel).toHaveBeenCalled();
  expect(onConfirm).not.toHaveBeenCalled();
});

test('Done confirms minimumDate when the initial value is earlier', () => {
  const minimumDate = new Date(2026, 3, 1);
  const { onConfirm } = renderPicker({ minimumDate });

  fireEvent.press(screen.getByRole('button', { name: 'Done' }));

  expect(onConfirm).toHaveBeenCalledWith(minimumDate);
});
