import { screen } from '@testing-library/react-native';

import { pressButton } from '../../test/actions';
import { renderApp } from '../../test/renderApp';

const queryButton = (name) => screen.queryByRole('button', { name });

test('a sheet hides its screen from screen readers', async () => {
  await renderApp({ module: 'Dealers' });

  await pressButton('Filter');

  expect(queryButton('Add dealer')).toBeNull();
});

test('a nested sheet hides the sheet beneath it until it closes', async () => {
  await renderApp({ module: 'Dealers' });
  await pressButton('Filter');

  await pressButton(/^Region:/);
  expect(queryButton('Show results')).toBeNull();

  await pressButton('Dismiss');
  expect(queryButton('Show results')).toBeOnTheScreen();
});
