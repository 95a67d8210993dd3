import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { DEALERS } from '../../../dev/fakeApi/resources/dealers';
import { pressButton, pressText, typeText } from '../../test/actions';
import { renderApp } from '../../test/renderApp';

async function openCustomer(name) {
  const app = await renderApp({ module: 'Customers' });
  await pressButton(new RegExp(name));
  await screen.findByText('Order history');
  return app;
}

test('a customer added to a filtered list belongs to that dealer and opens', async () => {
  const { listRequests } = await renderApp({ module: 'Customers' });
  await pressButton('All dealers');
  await pressText('Harbour Wheels');
  await pressButton('Add customer');
  await typeText('Name', 'Mia Larsen');
  await typeText('Phone', '0117 496 0001');

  await pressButton('Create customer');

  expect(await screen.findByText('No orders yet')).toBeOnTheScreen();
  expect(listRequests('POST', '/customers')[0].body.dealerId).toBe(DEALERS[1].id);
});

test('the detail lists only the orders of that customer', async () => {
  await openCustomer('Tom Okafor');

  expect(await screen.findByText('ORD-001284')).toBeOnTheScreen();
  expect(screen.queryByText('ORD-001285')).toBeNull();
});

test('Call dials the phone number without its spaces', async () => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue();
  await openCustomer('Tom Okafor');

  await pressButton('Call');

  expect(openUrl).toHaveBeenCalledWith('tel:01134960123');
});

test('the customer of a suspended dealer has no New order button', async () => {
  await openCustomer('Owen Price');

  expect(await screen.findByText(/is suspended and cannot take new orders/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'New order' })).toBeNull();
});

test('a customer with orders cannot move to another dealer', async () => {
  await openCustomer('Tom Okafor');

  await pressButton('Edit customer');

  expect(await screen.findByRole('button', { name: 'Dealer: Northgate Cycles' })).toBeDisabled();
});
