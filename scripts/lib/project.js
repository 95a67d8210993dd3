const fs = require('node:fs');
const path = require('node:path');

const ROOT_DIRECTORY = path.join(__dirname, '..', '..');
const SERVER_DIRECTORY = path.join(ROOT_DIRECTORY, 'server');
const DEFAULT_DATABASE_URL = 'postgresql:///postgres';

/** Adds .env to `process.env`, whose own variables take precedence, and defaults DATABASE_URL. */
function loadEnvironment() {
  const envFilePath = path.join(ROOT_DIRECTORY, '.env');
  if (fs.existsSync(envFilePath)) process.loadEnvFile(envFilePath);
  process.env.DATABASE_URL ||= DEFAULT_DATABASE_URL;
}

/** Returns the path of an executable in the server's virtual environment. */
function getVenvExecutable(name) {
  const executablePath = path.join(SERVER_DIRECTORY, '.venv', 'bin', name);
  if (!fs.existsSync(executablePath)) {
    throw new Error(`server/.venv/bin/${name} does not exist. Run "npm run server:install".`);
  }
  return executablePath;
}

/** Returns the path of an executable that an npm dependency provides. */
function getNpmExecutable(name) {
  return path.join(ROOT_DIRECTORY, 'node_modules', '.bin', name);
}

module.exports = {
  ROOT_DIRECTORY,
  SERVER_DIRECTORY,
  getNpmExecutable,
  getVenvExecutable,
  loadEnvironment,
};
