const { findText, openModule } = require('./support/actions');
const { createHttpClient } = require('./support/createHttpClient');
const { expect, test: baseTest } = require('./support/fixtures');
const { createDealer } = require('./support/records');
const { startWorker } = require('./support/startWorker');

const test = baseTest.extend({
  /** A client that is signed in to a second server process on the same database. */
  otherWorkerApi: async ({ admin, server }, provide) => {
    const worker = await startWorker(await server.control.get('/database-url'));
    try {
      await worker.waitUntilHealthy();
      const { accessToken } = await createHttpClient(worker.url).post('/auth/login', admin);
      await provide(createHttpClient(worker.url, accessToken));
    } finally {
      await worker.stop();
    }
  },
});

test('a change made through one worker appears in an app connected to another', async ({
  otherWorkerApi,
  page,
  signIn,
}) => {
  const connected = page
    .waitForEvent('websocket', {
      predicate: (socket) => socket.url().endsWith('/events'),
      timeout: 0,
    })
    .then((socket) => socket.waitForEvent('framereceived'));
  await page.clock.install();
  await signIn();
  await connected;
  await openModule(page, 'Dealers');
  await expect(findText(page, /No dealers yet/)).toBeVisible();
  // From here the app's clock advances by at most 1 s (50 steps), whatever the machine's load.
  await page.clock.pauseAt(Date.now() + 5000);

  await createDealer(otherWorkerApi, { code: 'NRT01' });

  await expect(async () => {
    await page.clock.runFor(20);
    await expect(findText(page, 'NRT01 · Leeds')).toBeVisible({ timeout: 300 });
  }).toPass({ intervals: [0], timeout: 15_000 });
});
