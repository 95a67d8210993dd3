const { spawn } = require('node:child_process');
const path = require('node:path');
const readline = require('node:readline');

const { ROOT_DIRECTORY, getVenvExecutable } = require('./project');

const ENTRY_PATH = path.join(ROOT_DIRECTORY, 'dev', 'server', 'run.py');
const READY_LINE_PATTERN = /^API: (\S+)/;

/**
 * Starts the server's dev entry with `args`, and resolves once it accepts connections.
 * `onOutput` receives every other line of its stdout; its stderr is inherited.
 *
 * @returns {Promise<{ url: string, stop: () => Promise<void> }>}
 */
function startApiProcess(args, onOutput) {
  // The server exits when this pipe closes, so it cannot outlive a killed parent.
  const child = spawn(getVenvExecutable('python'), ['-u', ENTRY_PATH, '--watch-stdin', ...args], {
    stdio: ['pipe', 'pipe', 'inherit'],
  });
  const closed = new Promise((resolve) => child.once('close', resolve));

  async function stop() {
    child.stdin.destroy();
    await closed;
  }

  return new Promise((resolve, reject) => {
    child.once('error', reject);
    closed.then(() => reject(new Error('The API did not start.')));
    readline.createInterface({ input: child.stdout }).on('line', (line) => {
      const match = READY_LINE_PATTERN.exec(line);
      if (match) resolve({ url: match[1], stop });
      else onOutput(line);
    });
  });
}

module.exports = { startApiProcess };
