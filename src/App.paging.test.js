import { act, screen } from '@testing-library/react-native';

import { buildId } from '../dev/fakeApi/tables';
import { pressButton } from './test/actions';
import { advanceTime } from './test/device';
import { renderApp } from './test/renderApp';

function addBrands({ tables: { brands } }) {
  for (let index = 0; index < 300; index += 1) {
    brands.push({ ...brands[0], id: buildId(93, index), name: `Brand ${index}` });
  }
}

async function openLongList() {
  const app = await renderApp({ module: 'Products', prepareApi: addBrands });
  await pressButton('Brands');
  await screen.findByText('Load more');
  const listCursors = () => app.listRequests('GET', '/brands').map(({ params }) => params.cursor);
  return { ...app, listCursors };
}

test('pages after the first are requested at the largest size', async () => {
  const { listRequests } = await openLongList();

  await pressButton('Load more');

  expect(listRequests('GET', '/brands').map(({ params }) => params.limit)).toEqual([
    undefined,
    200,
  ]);
});

test('a reopened list refetches its first page only', async () => {
  const { listCursors } = await openLongList();
  await pressButton('Load more');
  await advanceTime(11_000);
  await pressButton('Back');

  await pressButton('Brands');
  await advanceTime(1000);

  expect(listCursors()).toEqual([undefined, '50', undefined]);
});

test('loading more during a live update waits for it', async () => {
  const { tables, switches, announceTopics, listCursors } = await openLongList();
  tables.brands[0].name = 'A renamed brand';
  switches.delayMs = 500;
  await act(async () => announceTopics(['brands']));
  await advanceTime(100);

  await pressButton('Load more');

  expect(await screen.findByText('A renamed brand')).toBeOnTheScreen();
  expect(listCursors()).toEqual([undefined, undefined, '50']);
});
