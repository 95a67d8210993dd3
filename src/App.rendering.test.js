import { act, screen } from '@testing-library/react-native';

import * as inputModule from './components/BareInput';
import * as rowModule from './components/RecordRow';
import { pickRecord, pressButton, typeText } from './test/actions';
import { advanceTime } from './test/device';
import { renderApp } from './test/renderApp';

const rowSpy = jest.spyOn(rowModule, 'RecordRow');
const inputSpy = jest.spyOn(inputModule, 'BareInput');
const listRenderedTitles = () => rowSpy.mock.calls.map(([{ title }]) => title);

/** Lets every request finish, and discards the renders recorded so far. */
async function resetRenderCounts() {
  await advanceTime(3000);
  rowSpy.mockClear();
  inputSpy.mockClear();
}

test('an announced change re-renders the changed row only', async () => {
  const { tables, announceTopics } = await renderApp({ module: 'Dealers' });
  await resetRenderCounts();
  tables.dealers[1].name = 'Renamed Cycles';

  await act(async () => announceTopics(['dealers']));

  expect(await screen.findByText('Renamed Cycles')).toBeOnTheScreen();
  expect(listRenderedTitles()).toEqual(['Renamed Cycles']);
});

test.each([
  ['Dealers', 'Search name or code'],
  ['Inventory', 'Search product or SKU'],
])('typing in the search field of %s re-renders no row', async (module, label) => {
  await renderApp({ module });
  await resetRenderCounts();

  await typeText(label, 'n');

  expect(listRenderedTitles()).toEqual([]);
});

test('typing in a picker re-renders no option', async () => {
  await renderApp({ module: 'Customers' });
  await pressButton('All dealers');
  await screen.findByText('NRT01 · Leeds');
  await resetRenderCounts();

  await typeText('Search name or code', 'n');

  expect(listRenderedTitles()).toEqual([]);
});

test('typing in Search re-renders no earlier match', async () => {
  await renderApp();
  await pressButton('Search');
  await typeText('Name, code, phone or number', 'nr');
  await screen.findByText('NRT01 · Leeds');
  await resetRenderCounts();

  await typeText('Name, code, phone or number', 'nrt');

  expect(listRenderedTitles()).toEqual([]);
});

test('typing a payment amount re-renders no invoice', async () => {
  await renderApp({ module: 'Billing' });
  await pressButton('Record payment');
  await pickRecord('Dealer', 'Northgate Cycles');
  await screen.findAllByRole('checkbox');
  await resetRenderCounts();

  await typeText('Amount', '1');

  expect(listRenderedTitles()).toEqual([]);
});

test('typing in an invoice line re-renders no other line', async () => {
  await renderApp({ module: 'Billing' });
  await pressButton('New invoice');
  await typeText('Description', 'First');
  await pressButton('Add line');
  await resetRenderCounts();

  await typeText('Description', 'Second');

  const values = inputSpy.mock.calls.map(([{ value }]) => value);
  expect(values).toContain('Second');
  expect(values).not.toContain('First');
});

test('opening a screen does not re-render the screen that it covers', async () => {
  await renderApp();
  await screen.findByText('Needs attention');
  await resetRenderCounts();

  await pressButton('Search');

  expect(await screen.findByText('Find anything')).toBeOnTheScreen();
  expect(listRenderedTitles()).toEqual([]);
});
