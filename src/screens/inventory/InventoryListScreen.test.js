import { screen } from '@testing-library/react-native';

import { buildId } from '../../../dev/fakeApi/tables';
import { pickRecord, pressButton, pressControl, typeText } from '../../test/actions';
import { renderApp } from '../../test/renderApp';

test('the Low stock chip lists the low and out rows with their words', async () => {
  await renderApp({ module: 'Inventory' });

  await pressControl('radio', 'Low stock 2');

  expect(await screen.findByText('2 · Low')).toBeOnTheScreen();
  expect(screen.getByText('0 · Out')).toBeOnTheScreen();
  expect(screen.queryByText('Aero Helmet M')).toBeNull();
});

test.each([
  [999, 'Low stock 999'],
  [1000, 'Low stock 999+'],
])('with %i low rows the chip reads "%s"', async (rowCount, expectedLabel) => {
  const prepareApi = ({ tables }) => {
    const lowItem = tables.inventory.find(({ lowStock }) => lowStock);
    tables.inventory = Array.from({ length: rowCount }, (_, index) => ({
      ...lowItem,
      id: buildId(6, index),
    }));
  };

  await renderApp({ module: 'Inventory', prepareApi });

  expect(await screen.findByRole('radio', { name: expectedLabel })).toBeOnTheScreen();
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
