import { screen } from '@testing-library/react-native';

import { pickRecord, pressButton, pressControl, typeText } from '../../test/actions';
import { renderApp } from '../../test/renderApp';

test('the Low stock chip lists the low and out rows with their words', async () => {
  await renderApp({ module: 'Inventory' });

  await pressControl('radio', 'Low stock 2');

  expect(await screen.findByText('2 · Low')).toBeOnTheScreen();
  expect(screen.getByText('0 · Out')).toBeOnTheScreen();
  expect(screen.queryByText('Aero Helmet M')).toBeNull();
});

test('adding another product keeps the dealer and the quantities', async () => {
  const { tables } = await renderApp({ module: 'Inventory' });
  await pressButton('Add stock');
  await pickRecord('Dealer', 'Westbrook Sports');
  await pickRecord('Product', 'Aero Helmet M');
  await typeText('Quantity on hand', '6');

  await pressButton('Save and add another');
  await pickRecord('Product', 'City E-Bike 400');
  await pressButton('Save');

  expect(tables.inventory.filter(({ dealerCode }) => dealerCode === 'WST09')).toMatchObject([
    { productName: 'City E-Bike 400', qtyOnHand: 6 },
    { productName: 'Aero Helmet M', qtyOnHand: 6 },
  ]);
});
