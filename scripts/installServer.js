// Creates server/.venv and installs the locked dependencies and the server, editable.
const { runCommand, runScript } = require('./lib/commands');
const { SERVER_DIRECTORY, getVenvExecutable } = require('./lib/project');

runScript(async () => {
  const options = { cwd: SERVER_DIRECTORY };
  await runCommand('python3', ['-m', 'venv', '.venv'], options);

  const pip = getVenvExecutable('pip');
  const installArgs = ['install', '--quiet', '--disable-pip-version-check', '--retries', '1'];
  await runCommand(pip, [...installArgs, '--requirement', 'requirements-dev.txt'], options);
  await runCommand(pip, [...installArgs, '--no-deps', '--editable', '.'], options);
});
