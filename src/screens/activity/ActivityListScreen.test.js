import { screen } from '@testing-library/react-native';

import { pressButton, pressControl, pressText } from '../../test/actions';
import { renderApp } from '../../test/renderApp';

test('an edit shows who made it, with labelled and formatted values', async () => {
  await renderApp({ module: 'Activity' });

  expect(await screen.findByRole('button', { name: /NRT01 updated/ })).toHaveTextContent(
    /Northgate Cycles.*Credit limit: \$25,000.00 → \$30,000.00.*Sam Okoro/,
  );
});

test('a status change does not repeat the status that its summary names', async () => {
  await renderApp({ module: 'Activity' });

  expect(await screen.findByRole('button', { name: /WST09 suspended/ })).not.toHaveTextContent(
    /Status:/,
  );
});

test('a kind chip narrows the log', async () => {
  await renderApp({ module: 'Activity' });

  await pressControl('radio', 'Status changes');

  expect(await screen.findByText('Dealer WST09 suspended')).toBeOnTheScreen();
  expect(screen.queryByText('Dealer NRT01 updated')).toBeNull();
});

test('the dealer chip narrows the log', async () => {
  await renderApp({ module: 'Activity' });

  await pressButton('All dealers');
  await pressText('HBR02 · Bristol');

  expect(await screen.findByText('Dealer password reset')).toBeOnTheScreen();
  expect(screen.queryByText('Dealer NRT01 updated')).toBeNull();
});

test('a period narrows the log until it is cleared', async () => {
  await renderApp({ module: 'Activity' });
  await pressButton('Any date');
  await pressControl('radio', 'Last month');
  await screen.findByText('3 dealers imported');
  expect(screen.queryByText('Dealer NRT01 updated')).toBeNull();

  await pressButton('Last month');
  await pressButton('Clear');

  expect(await screen.findByText('Dealer NRT01 updated')).toBeOnTheScreen();
});

test.each([
  ['Dealer NRT01 updated', 'NRT01 · Leeds · North'],
  ['3 dealers imported', '3 dealers'],
])('the entry "%s" opens its records', async (summary, expectedText) => {
  await renderApp({ module: 'Activity' });

  await pressText(summary);

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});
