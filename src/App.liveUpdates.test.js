import { act, screen } from '@testing-library/react-native';

import { pressButton, pressControl, typeText } from './test/actions';
import { advanceTime, setAppState } from './test/device';
import { renderApp } from './test/renderApp';

async function renderSettledDealerList() {
  const app = await renderApp({ module: 'Dealers' });
  await screen.findByText('NRT01 · Leeds');
  await advanceTime(3000);
  return app;
}

test('fast typing sends one search', async () => {
  const { listRequests } = await renderSettledDealerList();

  for (const text of ['n', 'no', 'nor']) await typeText('Search name or code', text);
  await advanceTime(1000);

  const queries = listRequests('GET', '/dealers').map(({ params }) => params.q);
  expect(queries.filter(Boolean)).toEqual(['nor']);
});

test('a covered screen is not refetched', async () => {
  const { listRequests, announceTopics } = await renderSettledDealerList();
  await pressButton('Add dealer');
  const requestCount = listRequests('GET', '/dealers').length;

  await act(async () => announceTopics(['dealers']));
  await advanceTime(3000);

  expect(listRequests('GET', '/dealers')).toHaveLength(requestCount);
});

test('a screen that changed while covered is refetched on return', async () => {
  const { tables, announceTopics } = await renderSettledDealerList();
  await pressButton('Add dealer');
  tables.dealers[1].name = 'Renamed Cycles';
  await act(async () => announceTopics(['dealers']));

  await pressButton('Close');

  expect(await screen.findByText('Renamed Cycles')).toBeOnTheScreen();
});

test('the socket is closed while the app is in the background', async () => {
  const { openSockets } = await renderApp();

  await setAppState('background');
  expect(openSockets.size).toBe(0);
  await setAppState('active');
  expect(openSockets.size).toBe(1);
});

test('the socket closes when the session ends', async () => {
  const { openSockets } = await renderApp();

  await pressButton('Open menu');
  await pressControl('menuitem', 'Sign out');

  expect(openSockets.size).toBe(0);
});
