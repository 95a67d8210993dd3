import { screen } from '@testing-library/react-native';

import { FAKE_LOGINS } from '../../../dev/fakeApi/resources/auth';
import { CURRENT_DATE } from '../../../dev/fakeApi/tables';
import { pressButton, submitSignIn } from '../../test/actions';
import { advanceTime, setConnectivity } from '../../test/device';
import { renderApp, renderSignedOutApp } from '../../test/renderApp';

const CACHE_WRITE_DELAY_MS = 2000;
const RESPONSE_DELAY_MS = 4000;

test('one request fills the dashboard', async () => {
  const { listRequests } = await renderApp();

  await screen.findByText('$436,280');

  expect(listRequests('GET', '/dashboard')).toHaveLength(1);
});

test('the sales card shows the figures and their change against last month', async () => {
  await renderApp();

  expect(await screen.findByText('$436,280')).toBeOnTheScreen();
  expect(screen.getByText('$24,150')).toBeOnTheScreen();
  expect(screen.getByText('+12.4%')).toBeOnTheScreen();
  expect(screen.getByText('vs Feb 1–24')).toBeOnTheScreen();
});

test('the chart has a text summary', async () => {
  await renderApp();

  expect(await screen.findByLabelText(/30 days. Highest: \$24,150 on Mar 24/)).toBeOnTheScreen();
});

test('an empty network shows zeros', async () => {
  await renderApp({ isEmpty: true });

  expect(await screen.findByLabelText('Unpaid invoices: $0')).toBeOnTheScreen();
});

test('an empty network leads to the dealer form', async () => {
  await renderApp({ isEmpty: true });

  await pressButton('Add your first dealer');

  expect(await screen.findByText('New dealer')).toBeOnTheScreen();
});

const SALES = { status: ['fulfilled'], dateField: 'fulfilledOn', to: CURRENT_DATE };
const OPEN = ['pending', 'confirmed'];

test.each([
  ['Sales this month', '/orders', { ...SALES, from: '2027-03-01' }],
  ['Today', '/orders', { ...SALES, from: CURRENT_DATE }],
  ['Open orders', '/orders', { type: 'order', status: OPEN, dateField: 'createdAt' }],
  [
    'Pending bookings',
    '/orders',
    { type: 'booking', status: ['pending'], dateField: 'bookingDate' },
  ],
  [
    '3 bookings due',
    '/orders',
    { type: 'booking', status: OPEN, dateField: 'bookingDate', to: CURRENT_DATE },
  ],
  ['Low stock', '/inventory', { lowStock: true }],
  ['Unpaid invoices', '/invoices', { status: ['issued', 'partially_paid'] }],
  ['6 overdue invoices', '/invoices', { overdue: true }],
  ['1 dealer over credit limit', '/dealers', { overCreditLimit: true }],
])('"%s" opens %s with the filters that it counts', async (label, url, expectedFilters) => {
  const { listRequests } = await renderApp();

  await pressButton(new RegExp(`^${label}`));

  const sentFilters = listRequests('GET', url).map(
    ({ params: { sort, cursor, ...filters } }) => filters,
  );
  expect(sentFilters).toContainEqual(expectedFilters);
});

test('the drawer shows the counts of the dashboard', async () => {
  await renderApp();

  await pressButton('Open menu');

  expect(await screen.findByRole('menuitem', { name: 'Inventory' })).toHaveTextContent(/17$/);
  expect(screen.getByRole('menuitem', { name: 'Orders & Bookings' })).toHaveTextContent(/50$/);
  expect(screen.getByRole('menuitem', { name: 'Billing' })).toHaveTextContent(/6$/);
});

test('"last updated" appears once the phone is offline', async () => {
  await renderApp();
  await screen.findByText('$436,280');
  expect(screen.queryByText(/last updated/i)).toBeNull();

  await setConnectivity(false);

  expect(screen.getByText(/last updated/i)).toBeOnTheScreen();
});

test('figures restored from storage show "last updated" until they are refetched', async () => {
  await renderApp();
  await screen.findByText('$436,280');
  await advanceTime(CACHE_WRITE_DELAY_MS);
  screen.unmount();
  const { switches } = await renderSignedOutApp();
  switches.delayMs = RESPONSE_DELAY_MS;

  await submitSignIn(FAKE_LOGINS.admin);
  // Signing in takes two requests, and the dashboard's is the third.
  await advanceTime(2.5 * RESPONSE_DELAY_MS);

  expect(screen.getByText(/^Last updated/)).toBeOnTheScreen();
  await advanceTime(2 * RESPONSE_DELAY_MS);
  expect(screen.queryByText(/^Last updated/)).toBeNull();
});
