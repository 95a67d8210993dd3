const { spawn } = require('node:child_process');
const { randomBytes } = require('node:crypto');
const { once } = require('node:events');

const { expect } = require('@playwright/test');

const { findFreePort } = require('../../scripts/lib/findFreePort');
const { getVenvExecutable } = require('../../scripts/lib/project');
const { createHttpClient } = require('./createHttpClient');

const START_TIMEOUT_MS = 60_000;

/** Starts `spokeline serve` as another worker on `databaseUrl`. */
async function startWorker(databaseUrl) {
  const port = await findFreePort(0);
  const url = `http://127.0.0.1:${port}`;
  const child = spawn(getVenvExecutable('spokeline'), ['serve', '--port', `${port}`], {
    stdio: 'ignore',
    env: {
      ...process.env,
      DATABASE_URL: databaseUrl,
      SECRET_KEY: randomBytes(32).toString('hex'),
      BUSINESS_TIME_ZONE: 'UTC',
      BUSINESS_CURRENCY: 'USD',
      SMTP_HOST: '127.0.0.1',
      MAIL_FROM: 'spokeline@example.com',
    },
  });
  const exited = once(child, 'exit');

  return {
    url,
    waitUntilHealthy: () =>
      expect(() => createHttpClient(url).get('/health')).toPass({ timeout: START_TIMEOUT_MS }),
    async stop() {
      child.kill();
      await exited;
    },
  };
}

module.exports = { startWorker };
