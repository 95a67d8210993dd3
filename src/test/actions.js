/** What a user does on screen. Each action waits for its control to appear. */
import { Picker } from '@react-native-picker/picker';
import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { parseDay } from '../utils/dates';

/** Does not await the handler, which may be waiting for a dialog or a delayed response. */
export const fireAndSettle = (element, eventName, ...args) =>
  act(async () => {
    fireEvent(element, eventName, ...args);
  });

/** Presses the last match, which is the topmost: a dialog or sheet renders after its screen. */
export async function pressControl(role, name) {
  const controls = await screen.findAllByRole(role, { name });
  await fireAndSettle(controls.at(-1), 'press');
}

export const pressButton = (name) => pressControl('button', name);

export async function pressText(text) {
  await fireAndSettle((await screen.findAllByText(text)).at(-1), 'press');
}

export async function typeText(label, text) {
  await fireAndSettle((await screen.findAllByLabelText(label)).at(-1), 'changeText', text);
}

/** Opens the PickerField labelled `label` and chooses the row titled `title`. */
export async function pickRecord(label, title) {
  await pressButton(new RegExp(`^${label}:`));
  const sheet = (await screen.findAllByTestId('sheet')).at(-1);
  await fireAndSettle(await within(sheet).findByText(title), 'press');
}

/** Chooses an option of the Select labelled `label`, through the wheel's sheet on iOS. */
export async function selectOption(label, optionLabel) {
  const isWheel = Platform.OS === 'ios';
  if (isWheel) await pressButton(new RegExp(`^${label}:`));
  const picker = screen
    .UNSAFE_getAllByType(Picker)
    .findLast(({ props }) => props.accessibilityLabel.split(':')[0] === label);
  const option = picker.props.children.find(({ props }) => props.label === optionLabel);
  await act(async () => picker.props.onValueChange(option.props.value));
  if (isWheel) await pressButton('Done');
}

export async function pickDate(label, day) {
  await pressButton(new RegExp(`^${label}:`));
  await fireAndSettle(screen.getByTestId('date-picker'), 'confirm', parseDay(day));
}

export async function openModule(title) {
  await pressButton('Open menu');
  await pressControl('menuitem', title);
}

export async function submitSignIn({ email, password }) {
  await typeText('Email', email);
  await typeText('Password', password);
  await pressButton('Sign in');
}
