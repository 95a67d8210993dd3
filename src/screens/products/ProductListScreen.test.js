import { screen } from '@testing-library/react-native';

import { pickRecord, pressButton, pressControl } from '../../test/actions';
import { renderApp } from '../../test/renderApp';

test('the Inactive chip lists only inactive products', async () => {
  await renderApp({ module: 'Products' });

  await pressControl('radio', 'Inactive 1');

  expect(await screen.findByText('Kids Trail 20')).toBeOnTheScreen();
  expect(screen.queryByText('Aero Helmet M')).toBeNull();
});

test('a brand filter prefills the brand of a new product', async () => {
  await renderApp({ module: 'Products' });
  await pressButton('Filter');
  await pickRecord('Brand', 'Voltra');
  await pressButton('Show results');

  await pressButton('Add product');

  expect(await screen.findByRole('button', { name: 'Brand: Voltra' })).toBeOnTheScreen();
});
