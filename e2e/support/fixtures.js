const { expect, test: baseTest } = require('@playwright/test');

const { startApiProcess } = require('../../scripts/lib/apiProcess');
const { createHttpClient } = require('./createHttpClient');

const SERVER_START_TIMEOUT_MS = 240_000;

const test = baseTest.extend({
  /** 'empty' is emptied before each test; 'demo' is seeded once and shared by a worker's tests. */
  network: ['empty', { option: true, scope: 'worker' }],

  /** The real server on this worker's own database: `{ url, outputLines, control }`. */
  server: [
    async ({ network }, provide) => {
      const args = ['--test', '--port', '0', ...(network === 'empty' ? ['--empty'] : [])];
      const outputLines = [];
      const { url, stop } = await startApiProcess(args, (line) => outputLines.push(line));
      await provide({ url, outputLines, control: createHttpClient(`${url}/test-control`) });
      await stop();
    },
    { scope: 'worker', timeout: SERVER_START_TIMEOUT_MS },
  ],

  /** A generated administrator: `{ name, email, password }`. */
  admin: [
    async ({ network, server }, provide, testInfo) => {
      server.outputLines.length = 0;
      if (network === 'empty') await server.control.post('/reset');

      await provide(await server.control.post('/admins'));

      if (testInfo.status !== testInfo.expectedStatus) {
        await testInfo.attach('server-output', { body: server.outputLines.join('\n') });
      }
    },
    { auto: true },
  ],

  /** An HTTP client that is signed in as `admin`. */
  api: async ({ server, admin: { email, password } }, provide) => {
    const tokens = await createHttpClient(server.url).post('/auth/login', { email, password });
    await provide(createHttpClient(server.url, tokens.accessToken));
  },

  /** Returns the mails sent during this test. A job sends them, so use it with `expect.poll`. */
  getMails: async ({ server }, provide) => {
    await provide(() => server.control.get('/mails'));
  },

  /** Loads the app, pointed at `server`. */
  openApp: async ({ page, server }, provide) => {
    const query = new URLSearchParams({ api: server.url });
    await provide(() => page.goto(`${process.env.PREVIEW_URL}/?${query}`));
  },

  /** Fills in and submits the Sign In screen, loading the app first unless it is open. */
  submitSignIn: async ({ page, openApp }, provide) => {
    await provide(async ({ email, password }) => {
      if (page.url() === 'about:blank') await openApp();
      await page.getByLabel('Email', { exact: true }).fill(email);
      await page.getByLabel('Password', { exact: true }).fill(password);
      await page.getByRole('button', { name: 'Sign in', exact: true }).click();
    });
  },

  /** Signs in, as `admin` by default, and waits until the Sign In screen has closed. */
  signIn: async ({ page, admin, submitSignIn }, provide) => {
    await provide(async (login = admin) => {
      await submitSignIn(login);
      await expect(page.getByLabel('Password', { exact: true })).toBeHidden();
    });
  },
});

module.exports = { expect, test };
