// Writes server/openapi.json, and from it the app's API types.
const { execFileSync } = require('node:child_process');
const fs = require('node:fs');
const path = require('node:path');

const { runCommand, runScript } = require('./lib/commands');
const { SERVER_DIRECTORY, getNpmExecutable, getVenvExecutable } = require('./lib/project');

const DOCUMENT_PATH = path.join(SERVER_DIRECTORY, 'openapi.json');

runScript(async () => {
  const document = execFileSync(getVenvExecutable('python'), ['-m', 'spokeline.openapi'], {
    maxBuffer: Infinity,
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  fs.writeFileSync(DOCUMENT_PATH, document);

  const args = [DOCUMENT_PATH, '--output', 'src/api/schema.d.ts'];
  await runCommand(getNpmExecutable('openapi-typescript'), args);
});
