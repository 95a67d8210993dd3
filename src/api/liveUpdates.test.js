import { QueryClient, QueryObserver } from '@tanstack/react-query';

import { connectLiveUpdates, createTopicInvalidator } from './liveUpdates';

beforeEach(() => jest.useFakeTimers());

function observeOrders() {
  const queryClient = new QueryClient();
  const queryFn = jest.fn(async () => []);
  const options = { queryKey: ['orders'], meta: { topics: ['orders'] }, staleTime: Infinity };
  new QueryObserver(queryClient, { ...options, queryFn, initialData: [] }).subscribe(() => {});
  return { queryFn, invalidator: createTopicInvalidator(queryClient) };
}

function connectToStubs() {
  const sockets = [];
  const callbacks = { onTopics: jest.fn(), onReconnect: jest.fn(), onUnauthorized: jest.fn() };
  const api = { getAccessToken: () => 'token', subscribeToTokens: jest.fn(() => () => {}) };
  function openSocket() {
    sockets.push({ send: jest.fn(), close: jest.fn() });
    return sockets.at(-1);
  }
  connectLiveUpdates({ api, openSocket, ...callbacks });
  return { api, sockets, ...callbacks };
}

test('a burst of changes refetches at once and then once after 2 s', async () => {
  const { queryFn, invalidator } = observeOrders();

  [1, 2, 3].forEach(() => invalidator.addTopics(['orders']));

  await jest.advanceTimersByTimeAsync(1999);
  expect(queryFn).toHaveBeenCalledTimes(1);
  await jest.advanceTimersByTimeAsync(10_000);
  expect(queryFn).toHaveBeenCalledTimes(2);
});

test('a change of another topic refetches nothing', () => {
  const { queryFn, invalidator } = observeOrders();

  invalidator.addTopics(['brands']);

  expect(queryFn).not.toHaveBeenCalled();
});

test('a change of another topic does not delay the next refetch', () => {
  const { queryFn, invalidator } = observeOrders();
  invalidator.addTopics(['brands']);

  invalidator.addTopics(['orders']);

  expect(queryFn).toHaveBeenCalledTimes(1);
});

test('a change during the fetch of an unobserved read leaves it stale', async () => {
  const queryClient = new QueryClient();
  const queryFn = () => new Promise((resolve) => setTimeout(resolve, 500, []));
  queryClient.prefetchQuery({ queryKey: ['orders'], meta: { topics: ['orders'] }, queryFn });

  createTopicInvalidator(queryClient).addTopics(['orders']);
  await jest.advanceTimersByTimeAsync(2000);

  expect(queryClient.getQueryState(['orders']).isInvalidated).toBe(true);
});

test('the reconnect delay grows with each failure', () => {
  const { sockets } = connectToStubs();
  const delays = [1, 2, 3, 4, 5].map(() => {
    const closedAt = Date.now();
    sockets.at(-1).onclose({ code: 1006 });
    jest.advanceTimersToNextTimer();
    return Date.now() - closedAt;
  });

  expect(delays[0]).toBeLessThanOrEqual(1000);
  expect(delays[4]).toBeGreaterThanOrEqual(8000);
});

test('a reconnection reports that changes may have been missed', () => {
  const { sockets, onReconnect } = connectToStubs();
  sockets[0].onclose({ code: 1006 });
  jest.advanceTimersToNextTimer();

  sockets[1].onmessage({ data: '{"topics":[]}' });

  expect(onReconnect).toHaveBeenCalledTimes(1);
});

test('a renewed token is sent on the open socket', () => {
  const { api, sockets } = connectToStubs();
  sockets[0].onopen();
  api.getAccessToken = () => 'renewed';

  api.subscribeToTokens.mock.lastCall[0]();

  expect(sockets[0].send).toHaveBeenLastCalledWith('{"accessToken":"renewed"}');
});
