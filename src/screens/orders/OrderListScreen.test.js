import { screen } from '@testing-library/react-native';

import { CURRENT_DATE } from '../../../dev/fakeApi/tables';
import { pickDate, pickRecord, pressButton, pressControl } from '../../test/actions';
import { renderApp } from '../../test/renderApp';

const renderOrders = () => renderApp({ module: 'Orders & Bookings' });

async function showDueBookings() {
  await renderOrders();
  await pressControl('radio', 'Bookings');
  await pressButton('Show due bookings');
}

test('the applied dealer and dates are stated above the list', async () => {
  await renderOrders();
  await pressButton('Filter');
  await pickRecord('Dealer', 'Northgate Cycles');
  await pressControl('radio', 'Fulfilled');
  await pickDate('Fulfilled from', CURRENT_DATE);

  await pressButton('Show results');

  expect(screen.getByText('Northgate Cycles · Fulfilled Mar 24, 2027 or later')).toBeOnTheScreen();
  expect(await screen.findByRole('button', { name: /ORD-/ })).toHaveTextContent(/ORD-001283/);
});

test('due bookings are listed oldest first and marked late or due', async () => {
  await showDueBookings();

  const rows = await screen.findAllByRole('button', { name: /ORD-/ });
  expect(rows).toHaveLength(2);
  expect(rows[0]).toHaveTextContent(/Late · due Mar 22/);
  expect(rows[1]).toHaveTextContent(/Due today/);
});

test('a fulfilled due booking leads to the next due booking', async () => {
  await showDueBookings();
  await pressButton(/ORD-001282/);
  await pressButton('Fulfil booking');
  await pressButton('Fulfil and invoice');

  await pressButton('Open next due booking');

  expect(await screen.findByRole('heading', { name: 'ORD-001281' })).toBeOnTheScreen();
});

test('a future booking does not repeat the date of its section', async () => {
  await renderOrders();

  await pressControl('radio', 'Bookings');

  expect(await screen.findByRole('button', { name: /ORD-001280/ })).not.toHaveTextContent(/Mar 30/);
});
