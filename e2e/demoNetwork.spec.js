const { spawnSync } = require('node:child_process');

const { getVenvExecutable } = require('../scripts/lib/project');
const { expect, test } = require('./support/fixtures');

test.use({ network: 'demo' });

test('the seeded demo network has sales and passes verify-data', async ({ api, server }) => {
  const env = { ...process.env, DATABASE_URL: await server.control.get('/database-url') };

  const result = spawnSync(getVenvExecutable('spokeline'), ['verify-data'], {
    env,
    encoding: 'utf8',
  });

  expect((await api.get('/orders', { status: 'fulfilled' })).items).not.toEqual([]);
  expect(result).toMatchObject({ status: 0, stdout: 'No differences.\n' });
});
