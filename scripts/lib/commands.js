const { spawn } = require('node:child_process');
const { once } = require('node:events');
const path = require('node:path');

const { ROOT_DIRECTORY, loadEnvironment } = require('./project');

/** Runs a command on this process's terminal; rejects unless it exits with 0. `env` is additive. */
async function runCommand(command, args, { cwd = ROOT_DIRECTORY, env } = {}) {
  const child = spawn(command, args, { cwd, env: { ...process.env, ...env }, stdio: 'inherit' });
  const [exitCode, signal] = await once(child, 'exit');
  if (exitCode !== 0) {
    throw new Error(`${path.basename(command)} exited with ${signal ?? `code ${exitCode}`}.`);
  }
}

/** Runs a script's `main` with .env loaded, and reports a failure as one line and exit code 1. */
async function runScript(main) {
  try {
    loadEnvironment();
    await main();
  } catch (error) {
    console.error(error.message);
    process.exitCode = 1;
  }
}

module.exports = { runCommand, runScript };
