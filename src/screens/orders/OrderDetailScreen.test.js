import { screen } from '@testing-library/react-native';

import { ORDERS } from '../../../dev/fakeApi/resources/orderFixtures';
import { pickDate, pressButton } from '../../test/actions';
import { renderApp } from '../../test/renderApp';

const [PENDING_ORDER, CONFIRMED_ORDER, FULFILLED_ORDER] = ORDERS;

async function openOrder({ id, number }) {
  const app = await renderApp({ module: 'Orders & Bookings' });
  await pressButton(new RegExp(number));
  await screen.findByText('Subtotal');
  const listTransitions = () =>
    app.listRequests('POST', `/orders/${id}/transition`).map(({ body }) => body);
  return { ...app, listTransitions };
}

test('confirming replaces Edit with Fulfil', async () => {
  await openOrder(PENDING_ORDER);

  await pressButton('Confirm order');

  expect(await screen.findByRole('button', { name: 'Fulfil order' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Edit order' })).toBeNull();
});

test('confirming sends the version that is on screen', async () => {
  const { listTransitions } = await openOrder(PENDING_ORDER);

  await pressButton('Confirm order');

  expect(listTransitions()).toEqual([{ status: 'confirmed', updatedAt: PENDING_ORDER.updatedAt }]);
});

test('declining the cancellation dialog sends nothing', async () => {
  const { listTransitions } = await openOrder(PENDING_ORDER);

  await pressButton('Cancel order');
  await pressButton('Keep order');

  expect(listTransitions()).toEqual([]);
});

test('a fulfilled order links its invoice', async () => {
  await openOrder(CONFIRMED_ORDER);
  await pressButton('Fulfil order');

  await pressButton('Fulfil and invoice');

  expect(await screen.findByRole('button', { name: /INV-000912/ })).toBeOnTheScreen();
});

test('the invoice link opens the invoice of the order', async () => {
  await openOrder(CONFIRMED_ORDER);
  await pressButton('Fulfil order');
  await pressButton('Fulfil and invoice');

  await pressButton(/INV-000912/);

  expect(await screen.findByRole('heading', { name: 'INV-000912' })).toBeOnTheScreen();
});

test('fulfilling on a past day sends that day', async () => {
  const { listTransitions } = await openOrder(CONFIRMED_ORDER);
  await pressButton('Fulfil order');
  await pickDate('Fulfilled on', '2027-03-20');

  await pressButton('Fulfil and invoice');

  expect(listTransitions()).toEqual([
    { status: 'fulfilled', fulfilledOn: '2027-03-20', updatedAt: CONFIRMED_ORDER.updatedAt },
  ]);
});

test('a stock shortage names the product and opens its stock', async () => {
  const { tables } = await openOrder(CONFIRMED_ORDER);
  await pressButton('Fulfil order');
  tables.orders[1].lines[1].qtyOnHand = 1;

  await pressButton('Fulfil and invoice');
  await screen.findByText('Aero Helmet M — Insufficient stock: 1 available');
  await pressButton('Restock Aero Helmet M');

  expect(await screen.findByText('Stock of Aero Helmet M')).toBeOnTheScreen();
});

test('a refusal removes the toast of the previous write', async () => {
  const { tables } = await openOrder(PENDING_ORDER);
  await pressButton('Confirm order');
  await pressButton('Fulfil order');
  expect(screen.getByText('Order confirmed')).toBeOnTheScreen();
  tables.orders[0].lines[0].qtyOnHand = 0;

  await pressButton('Fulfil and invoice');
  await screen.findByText(/Insufficient stock/);

  expect(screen.queryByText('Order confirmed')).toBeNull();
});

test('a fulfilled order does not show the stock of its items', async () => {
  await openOrder(FULFILLED_ORDER);

  expect(screen.queryByText(/in stock/)).toBeNull();
});
