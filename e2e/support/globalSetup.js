const fs = require('node:fs');
const path = require('node:path');

const { runCommand } = require('../../scripts/lib/commands');
const { ROOT_DIRECTORY, getNpmExecutable } = require('../../scripts/lib/project');
const { serveDirectory } = require('./serveDirectory');

/** Exports and serves the web preview as PREVIEW_URL, unless that names a running one. */
module.exports = async function setUpPreview() {
  if (process.env.PREVIEW_URL) return undefined;

  const devDirectory = path.join(ROOT_DIRECTORY, 'dev');
  const outputDirectory = path.join(devDirectory, 'dist', process.env.E2E_RUN_ID);
  const args = ['export', '--platform', 'web', '--output-dir', outputDirectory];
  await runCommand(getNpmExecutable('expo'), args, {
    cwd: devDirectory,
    env: { EXPO_OFFLINE: '1' },
  });

  const server = await serveDirectory(outputDirectory);
  process.env.PREVIEW_URL = `http://127.0.0.1:${server.address().port}`;

  return function tearDownPreview() {
    server.close();
    fs.rmSync(outputDirectory, { recursive: true });
  };
};
