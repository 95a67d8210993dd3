// Usage: runServerTool.js <executable in server/.venv/bin> [arguments]
// Runs it in server/, with DATABASE_URL in its environment.
const { runCommand, runScript } = require('./lib/commands');
const { SERVER_DIRECTORY, getVenvExecutable } = require('./lib/project');

const [name, ...args] = process.argv.slice(2);

runScript(() => runCommand(getVenvExecutable(name), args, { cwd: SERVER_DIRECTORY }));
