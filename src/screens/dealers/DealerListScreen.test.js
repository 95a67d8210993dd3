import { screen } from '@testing-library/react-native';

import { pickRecord, pressButton, pressControl, pressText, typeText } from '../../test/actions';
import { renderApp } from '../../test/renderApp';

test('a row shows the name, code, city, status and month sales', async () => {
  await renderApp({ module: 'Dealers' });

  expect(await screen.findByRole('button', { name: /Northgate Cycles/ })).toHaveTextContent(
    /NRT01 · Leeds.*\$48,210.*Active/,
  );
});

test('an empty network prompts for the first dealer', async () => {
  await renderApp({ module: 'Dealers', isEmpty: true });

  expect(await screen.findByText('No dealers yet — add your first dealer')).toBeOnTheScreen();
});

test('a status chip narrows the list', async () => {
  await renderApp({ module: 'Dealers' });

  await pressControl('radio', 'Suspended 1');

  expect(await screen.findByText('Westbrook Sports')).toBeOnTheScreen();
  expect(screen.queryByText('Northgate Cycles')).toBeNull();
});

test('the Filter button does not count the status chip', async () => {
  await renderApp({ module: 'Dealers' });

  await pressControl('radio', 'Suspended 1');

  expect(screen.getByRole('button', { name: 'Filter' })).toBeOnTheScreen();
});

test('the filter sheet narrows the list to a region', async () => {
  await renderApp({ module: 'Dealers' });

  await pressButton('Filter');
  await pickRecord('Region', 'North');
  await pressButton('Show results');

  expect(await screen.findByText('1 dealer')).toBeOnTheScreen();
});

test('clearing a search without matches restores the list', async () => {
  await renderApp({ module: 'Dealers' });
  await typeText('Search name or code', 'no such dealer');
  await screen.findByText('No matches');

  await pressText('Clear search');

  expect(await screen.findByText('Northgate Cycles')).toBeOnTheScreen();
});

test('Export CSV shares the rows of the current filter', async () => {
  const { deviceServices } = await renderApp({ module: 'Dealers' });
  await pressControl('radio', 'Suspended 1');

  await pressButton('More actions');
  await pressButton('Export CSV');

  const [{ bytes }] = deviceServices.shareCsvFile.mock.lastCall;
  expect(new TextDecoder().decode(bytes).match(/[A-Z]{3}\d\d/g)).toEqual(['WST09']);
});
