import { screen, within } from '@testing-library/react-native';

import { pickRecord, pressButton, pressText, typeText } from '../../test/actions';
import { renderApp } from '../../test/renderApp';

test('the brand picker offers only active brands', async () => {
  await renderApp({ module: 'Products' });
  await pressButton('Add product');

  await pressButton(/^Brand:/);

  const sheet = within(screen.getByTestId('sheet'));
  expect(await sheet.findByText('Ridgeway')).toBeOnTheScreen();
  expect(sheet.queryByText('Old Forge')).toBeNull();
});

test('a brand added in the picker becomes the brand of the product', async () => {
  const { tables } = await renderApp({ module: 'Products' });
  await pressButton('Add product');
  await typeText('Name', 'Brass Bell');
  await typeText('SKU', 'BEL-01');
  await pickRecord('Category', 'Accessories');
  await typeText('Unit price', '12.50');
  await typeText('Tax rate', '18');

  await pressButton(/^Brand:/);
  await typeText('Search or add', 'Chime');
  await pressButton('Add “Chime”');
  await pressButton('Create product');

  expect(tables.products[0]).toMatchObject({ sku: 'BEL-01', brandName: 'Chime' });
});

test('the stock link lists the inventory of the edited product', async () => {
  await renderApp({ module: 'Products' });
  await pressText('City E-Bike 400');

  await pressText('Stock');

  expect(await screen.findAllByRole('button', { name: /on hand, / })).toHaveLength(2);
});
