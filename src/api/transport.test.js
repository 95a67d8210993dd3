import { CanceledError } from 'axios';

import { createTransport, REQUEST_TIMEOUT_MS } from './transport';

beforeEach(() => jest.useFakeTimers());

/** Starts a request that the server never answers. */
async function startStalledRequest(request) {
  const exchange = { outcome: 'pending' };
  const adapter = (config) =>
    new Promise((_, reject) => {
      exchange.config = config;
      config.signal.addEventListener('abort', () => reject(new CanceledError()));
    });
  createTransport({ adapter })({ method: 'GET', url: '/orders', ...request }).catch((error) => {
    exchange.outcome = error.code;
  });
  await jest.advanceTimersByTimeAsync(0);
  return exchange;
}

test('a request times out after 10 s', async () => {
  const exchange = await startStalledRequest();

  await jest.advanceTimersByTimeAsync(9999);
  expect(exchange.outcome).toBe('pending');
  await jest.advanceTimersByTimeAsync(1);
  expect(exchange.outcome).toBe('timeout');
});

test.each(['onUploadProgress', 'onDownloadProgress'])(
  'a transfer times out only 10 s after its last %s',
  async (listenerName) => {
    const exchange = await startStalledRequest({ isTransfer: true });

    await jest.advanceTimersByTimeAsync(REQUEST_TIMEOUT_MS - 1);
    exchange.config[listenerName]({ progress: 0.5 });
    await jest.advanceTimersByTimeAsync(REQUEST_TIMEOUT_MS - 1);
    expect(exchange.outcome).toBe('pending');
    await jest.advanceTimersByTimeAsync(1);
    expect(exchange.outcome).toBe('timeout');
  },
);
