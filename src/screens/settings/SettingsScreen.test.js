import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';

import { FAKE_LOGINS } from '../../../dev/fakeApi/resources/auth';
import { pressButton, pressControl, selectOption, typeText } from '../../test/actions';
import { renderApp } from '../../test/renderApp';

async function submitPasswordChange(currentPassword) {
  await renderApp({ module: 'Settings' });
  await pressButton('Change password');
  await typeText('Current password', currentPassword);
  await typeText('New password', 'a much longer phrase');
  await pressButton('Save password');
}

test('a saved name is shown at once', async () => {
  await renderApp({ module: 'Settings' });
  await pressButton(/^Edit profile/);
  await typeText('Name', 'Alexandra Stone');

  await pressButton('Save changes');

  expect(await screen.findByText('Alexandra Stone')).toBeOnTheScreen();
});

test('a changed password closes the sheet', async () => {
  await submitPasswordChange(FAKE_LOGINS.admin.password);

  expect(await screen.findByText('Password changed')).toBeOnTheScreen();
  expect(screen.queryByLabelText('New password')).toBeNull();
});

test('a wrong current password shows its error', async () => {
  await submitPasswordChange('wrong');

  expect(await screen.findByText('This is not your current password.')).toBeOnTheScreen();
});

test('the sample follows the currency display and the number format', async () => {
  await renderApp({ module: 'Settings' });

  await pressControl('radio', 'Code');
  await selectOption('Number format', '1.234.567,89');

  expect(screen.getByText(/^1\.234\.567,89\sUSD$/)).toBeOnTheScreen();
});

test('the chosen appearance is stored', async () => {
  await renderApp({ module: 'Settings' });

  await pressControl('radio', 'Dark');

  expect(JSON.parse(await AsyncStorage.getItem('spokeline.preferences')).appearance).toBe('dark');
});
