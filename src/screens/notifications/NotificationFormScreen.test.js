import { screen } from '@testing-library/react-native';

import { fireAndSettle, pickRecord, pressButton, pressControl, typeText } from '../../test/actions';
import { renderApp } from '../../test/renderApp';

async function composeNotification(options) {
  const app = await renderApp({ module: 'Notifications', ...options });
  await pressButton('New notification');
  await typeText('Title', 'Summer range');
  await typeText('Body', 'Samples arrive in May.');
  return app;
}

test('the counters follow the typed text', async () => {
  await composeNotification();

  expect(screen.getByText('12 / 80')).toBeOnTheScreen();
  expect(screen.getByText('22 / 1,000')).toBeOnTheScreen();
});

test('a confirmed notification to a region opens its delivery counts', async () => {
  await composeNotification();
  await pressControl('radio', 'Region');
  await pickRecord('Region', 'West');

  await pressButton('Send to 1');
  await pressButton('Send now');

  expect(await screen.findByTestId('delivery-counts')).toHaveTextContent('Recipients1Read0Unread1');
});

test('a declined confirmation sends nothing', async () => {
  const { listRequests } = await composeNotification();

  await pressButton('Send to 2');
  await pressButton('Not now');

  expect(listRequests('POST', '/notifications')).toEqual([]);
});

test('an empty body shows its error without a confirmation', async () => {
  await composeNotification();
  await typeText('Body', '');

  await pressButton('Send to 2');

  expect(await screen.findByText('This field is required.')).toBeOnTheScreen();
});

test('a chosen dealer may be suspended', async () => {
  const { listRequests, tables } = await composeNotification();
  await pressControl('radio', 'Choose');
  await pickRecord('Dealers', 'Westbrook Sports');
  await pressButton('Done (1)');

  await pressButton('Send to 1');
  await pressButton('Send now');

  expect(listRequests('POST', '/notifications')[0].body.dealerIds).toEqual([tables.dealers[2].id]);
});

test('the dealer picker ticks the chosen dealers', async () => {
  await composeNotification();
  await pressControl('radio', 'Choose');

  await pickRecord('Dealers', 'Harbour Wheels');

  expect(screen.getByRole('checkbox', { checked: true })).toHaveTextContent(/Harbour Wheels/);
});

test('zero recipients disables sending', async () => {
  await composeNotification({ isEmpty: true });

  await screen.findByText('There are no active dealers to send this to.');

  expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
});

test('scheduling sends the chosen time as a timestamp', async () => {
  const sendTime = new Date(2099, 2, 25, 14, 30);
  const { listRequests } = await composeNotification();
  await screen.findByText('2 active dealers will receive this.');
  await pressButton('Schedule');
  await pressButton(/^Time:/);
  await fireAndSettle(screen.getByTestId('date-picker'), 'confirm', sendTime);

  await pressButton('Schedule notification');

  expect(listRequests('POST', '/notifications')[0].body.scheduledAt).toBe(sendTime.toISOString());
});
