import { screen } from '@testing-library/react-native';

import { buildId } from '../../../dev/fakeApi/tables';
import { pressButton, pressText, typeText } from '../../test/actions';
import { advanceTime, setConnectivity } from '../../test/device';
import { renderApp } from '../../test/renderApp';

const SEARCH_LABEL = 'Name, code, phone or number';

async function renderSearch(options) {
  const app = await renderApp(options);
  await pressButton('Search');
  return app;
}

test('an empty field explains what can be found', async () => {
  await renderSearch();

  expect(await screen.findByText('Find anything')).toBeOnTheScreen();
});

test('an empty field sends no request', async () => {
  const { listRequests } = await renderSearch();

  await advanceTime(1000);

  expect(listRequests('GET', '/search')).toEqual([]);
});

test('matches are grouped by record type', async () => {
  await renderSearch();

  await typeText(SEARCH_LABEL, 'r');

  for (const name of ['Dealers', 'Products', 'Customers', 'Orders & Bookings']) {
    expect(await screen.findByRole('heading', { name })).toBeOnTheScreen();
  }
});

test('a match opens its record', async () => {
  await renderSearch();
  await typeText(SEARCH_LABEL, 'nrt01');

  await pressText('NRT01 · Leeds');

  expect(await screen.findByText('Performance')).toBeOnTheScreen();
});

test('See all on a full group opens its list with the search text', async () => {
  function prepareApi({ tables: { dealers } }) {
    for (let index = 0; index < 5; index += 1) {
      dealers.push({ ...dealers[0], id: buildId(92, index), code: `ZZZ0${index}` });
    }
  }
  await renderSearch({ prepareApi });
  await typeText(SEARCH_LABEL, 'zzz');

  await pressButton('See all matching dealers');

  expect(await screen.findByLabelText('Search name or code')).toHaveDisplayValue('zzz');
});

test('text without matches says so', async () => {
  await renderSearch();

  await typeText(SEARCH_LABEL, 'no such record');

  expect(await screen.findByText('No matches')).toBeOnTheScreen();
});

test('offline, search says that it needs a connection', async () => {
  await renderSearch();

  await setConnectivity(false);

  expect(screen.getByText('Search needs a connection')).toBeOnTheScreen();
});
