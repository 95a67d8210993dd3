import { screen } from '@testing-library/react-native';

import { FAKE_LOGINS } from '../dev/fakeApi/resources/auth';
import { openModule, pressButton, pressControl, submitSignIn } from './test/actions';
import { fillNewDealerForm } from './test/dealerForm';
import { advanceTime, setAppState, setConnectivity } from './test/device';
import { renderApp, renderSignedOutApp } from './test/renderApp';

test('offline, a list that was only prefetched shows under the banner', async () => {
  await renderApp();
  await advanceTime(1000);

  await setConnectivity(false);
  await openModule('Dealers');

  expect(screen.getByText('NRT01 · Leeds')).toBeOnTheScreen();
  expect(screen.getByText(/^You’re offline · last updated \d/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Add dealer' })).toBeDisabled();
});

test('offline, an open form keeps its input and cannot be saved', async () => {
  await renderApp({ module: 'Dealers' });
  await fillNewDealerForm();

  await setConnectivity(false);

  expect(screen.getByRole('button', { name: 'Create dealer' })).toBeDisabled();
  expect(screen.getByText('Reconnect to make changes.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Northgate Outlet');
});

test('offline, a list that was never loaded says so', async () => {
  await renderApp({ module: 'Dealers' });
  await setConnectivity(false);

  await pressControl('radio', 'Suspended 1');

  expect(screen.getByText('Not available offline')).toBeOnTheScreen();
});

test('reconnecting refreshes the screen', async () => {
  const { tables } = await renderApp({ module: 'Dealers' });
  await setConnectivity(false);
  tables.dealers[0].name = 'Renamed Cycles';

  await setConnectivity(true);

  expect(await screen.findByText('Renamed Cycles')).toBeOnTheScreen();
});

test('reconnecting does not send a write that failed earlier', async () => {
  const { switches, listRequests } = await renderApp({ module: 'Dealers' });
  await fillNewDealerForm();
  switches.isUnreachable = true;
  await pressButton('Create dealer');
  await setConnectivity(false);
  switches.isUnreachable = false;

  await setConnectivity(true);
  await advanceTime(30_000);

  expect(listRequests('POST', '/dealers')).toHaveLength(1);
});

test('an unreachable server leaves the cached rows on screen', async () => {
  const { switches } = await renderApp({ module: 'Dealers' });
  await screen.findByText('NRT01 · Leeds');
  await setAppState('background');
  switches.isUnreachable = true;

  await setAppState('active');

  expect(await screen.findByText(/^Could not refresh · last updated/)).toBeOnTheScreen();
  expect(screen.getByText('NRT01 · Leeds')).toBeOnTheScreen();
});

test('a failed first load shows its error state and no toast', async () => {
  const { switches } = await renderApp({ module: 'Dealers' });
  await advanceTime(1000);
  switches.isUnreachable = true;

  await pressControl('radio', 'Suspended 1');

  expect(await screen.findByText('This could not be loaded')).toBeOnTheScreen();
  expect(screen.getAllByRole('button', { name: 'Retry' })).toHaveLength(1);
});

test('a read that times out offers Retry in a toast as well as in its error state', async () => {
  const { switches } = await renderApp({ module: 'Dealers' });
  await advanceTime(1000);
  switches.delayMs = 60_000;

  await pressControl('radio', 'Suspended 1');
  await advanceTime(10_000);

  await screen.findByText('This could not be loaded');
  expect(screen.getAllByRole('button', { name: 'Retry' })).toHaveLength(2);
});

test('the cache survives a restart of the app', async () => {
  await renderApp();
  await advanceTime(3000);
  screen.unmount();

  const { switches } = await renderSignedOutApp({ isEmpty: true });
  switches.delayMs = 2000;
  await submitSignIn(FAKE_LOGINS.admin);
  await screen.findByLabelText('Open menu');
  await setConnectivity(false);
  await openModule('Dealers');

  expect(screen.getByText('NRT01 · Leeds')).toBeOnTheScreen();
});

test('Sign In says that it needs a connection', async () => {
  await renderSignedOutApp();

  await setConnectivity(false);

  expect(screen.getByText('You’re offline. Connect to sign in.')).toBeOnTheScreen();
});
