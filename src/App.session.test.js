import { act, screen } from '@testing-library/react-native';

import { FAKE_LOGINS } from '../dev/fakeApi/resources/auth';
import { openModule, pressButton, pressControl, submitSignIn, typeText } from './test/actions';
import { fillNewDealerForm } from './test/dealerForm';
import { advanceTime, readStorage, setAppState, suspendTimersFor } from './test/device';
import { renderApp, renderSignedOutApp } from './test/renderApp';

const MINUTE_MS = 60_000;
const IDLE_MESSAGE = /signed out after 15 minutes/;

async function spendInBackground(minuteCount) {
  await setAppState('background');
  suspendTimersFor(minuteCount * MINUTE_MS);
  await setAppState('active');
}

async function signOut() {
  await pressButton('Open menu');
  await pressControl('menuitem', 'Sign out');
}

test('an account that is not an administrator stays on Sign In', async () => {
  await renderSignedOutApp();

  await submitSignIn(FAKE_LOGINS.dealer);

  expect(await screen.findByText('Not an authorised administrator.')).toBeOnTheScreen();
});

test('a wrong password shows the server’s message', async () => {
  await renderSignedOutApp();

  await submitSignIn({ ...FAKE_LOGINS.admin, password: 'wrong' });

  expect(await screen.findByText('The email or password is incorrect.')).toBeOnTheScreen();
});

test('15 minutes in the background show Sign In with the email and reason', async () => {
  await renderApp({ module: 'Dealers' });

  await spendInBackground(15);

  expect(screen.getByText(IDLE_MESSAGE)).toBeOnTheScreen();
  expect(screen.getByLabelText('Email')).toHaveDisplayValue(FAKE_LOGINS.admin.email);
  expect(screen.queryByText('NRT01 · Leeds')).toBeNull();
});

test('token renewals are not activity', async () => {
  const { listRequests } = await renderApp();

  await advanceTime(15.5 * MINUTE_MS);

  expect(listRequests('POST', '/auth/refresh')).toHaveLength(3);
  expect(screen.getByText(IDLE_MESSAGE)).toBeOnTheScreen();
});

test('a keystroke restarts the idle timeout', async () => {
  await renderApp({ module: 'Dealers' });
  await spendInBackground(14);

  await typeText('Search name or code', 'n');
  await spendInBackground(14);

  expect(screen.queryByText(IDLE_MESSAGE)).toBeNull();
});

test('a keystroke after the timeout does not revive the session', async () => {
  await renderApp({ module: 'Dealers' });
  suspendTimersFor(15 * MINUTE_MS);

  await typeText('Search name or code', 'n');

  expect(screen.getByText(IDLE_MESSAGE)).toBeOnTheScreen();
});

test('form input survives a new sign-in', async () => {
  await renderApp({ module: 'Dealers' });
  await fillNewDealerForm();
  await spendInBackground(15);

  await submitSignIn(FAKE_LOGINS.admin);

  expect(await screen.findByLabelText('Name')).toHaveDisplayValue('Northgate Outlet');
});

test('another administrator finds nothing of a timed-out session', async () => {
  const { tables } = await renderApp({ module: 'Dealers' });
  await fillNewDealerForm();
  await spendInBackground(15);
  tables.dealers = [];

  await submitSignIn(FAKE_LOGINS.otherAdmin);
  await openModule('Dealers');
  await advanceTime(3000);

  expect(
    screen.queryByDisplayValue('Northgate Outlet', { includeHiddenElements: true }),
  ).toBeNull();
  expect(await readStorage()).not.toContain('leeds@example.com');
});

test('a response in flight at sign-out never reaches storage', async () => {
  const { switches, announceTopics } = await renderApp({ module: 'Dealers' });
  await advanceTime(3000);
  switches.delayMs = 2000;
  await act(async () => announceTopics(['dealers']));

  await signOut();
  await advanceTime(5000);

  expect(await readStorage()).toBe('[]');
});

test('signing out deletes the exported files', async () => {
  const { deviceServices } = await renderApp();
  deviceServices.deleteExportedFiles.mockClear();

  await signOut();

  expect(deviceServices.deleteExportedFiles).toHaveBeenCalledTimes(1);
});

test('a 403 signs out and clears the cache', async () => {
  const { switches } = await renderApp({ module: 'Dealers' });
  await advanceTime(3000);
  switches.forcedStatus = 403;

  await pressControl('radio', 'Suspended 1');

  expect(await screen.findByText('Not an authorised administrator.')).toBeOnTheScreen();
  expect(await readStorage()).toBe('[]');
});
