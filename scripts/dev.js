// Starts the dev API and Expo.
//   --empty  recreate spokeline_dev with an empty network
//   --reset  recreate spokeline_dev with the demo network
//   --phone  listen on the local network instead of loopback
//   --fake   start only the app, on the fake API
const os = require('node:os');
const { parseArgs } = require('node:util');

const testLogin = require('../dev/testLogin.json');
const { startApiProcess } = require('./lib/apiProcess');
const { runCommand, runScript } = require('./lib/commands');
const { findFreePort } = require('./lib/findFreePort');
const { getNpmExecutable } = require('./lib/project');

const PREFERRED_API_PORT = 8000;
const PREFERRED_EXPO_PORT = 8081;

const listLocalNetworkUrls = (port) =>
  Object.values(os.networkInterfaces())
    .flat()
    .filter(({ family, internal }) => family === 'IPv4' && !internal)
    .map(({ address }) => `http://${address}:${port}`);

/** Expo inherits the terminal, without which it prints no QR code and reads no keys. */
async function runExpo({ isOnLocalNetwork, apiDescription, env }) {
  const port = await findFreePort(PREFERRED_EXPO_PORT);
  console.log(`
  Preview   http://localhost:${port}
  API       ${apiDescription}
  Email     ${testLogin.email}
  Password  ${testLogin.password}
`);
  const hostFlag = isOnLocalNetwork ? '--lan' : '--localhost';
  await runCommand(getNpmExecutable('expo'), ['start', 'dev', hostFlag, '--port', `${port}`], {
    env,
  });
}

runScript(async () => {
  const flag = { type: 'boolean' };
  const { empty, reset, phone, fake } = parseArgs({
    options: { empty: flag, reset: flag, phone: flag, fake: flag },
  }).values;

  if (fake) {
    const env = { EXPO_PUBLIC_FAKE_API: '1' };
    await runExpo({ isOnLocalNetwork: phone, apiDescription: 'fake, in memory', env });
    return;
  }

  const apiPort = `${await findFreePort(PREFERRED_API_PORT)}`;
  const apiArgs = ['--port', apiPort];
  if (phone) apiArgs.push('--host', '0.0.0.0');
  if (empty) apiArgs.push('--empty');
  if (empty || reset) apiArgs.push('--reset');

  const api = await startApiProcess(apiArgs, console.log);
  try {
    const env = { EXPO_PUBLIC_DEV_API_PORT: apiPort };
    const apiUrls = [...(phone ? listLocalNetworkUrls(apiPort) : []), api.url];
    await runExpo({ isOnLocalNetwork: phone, apiDescription: apiUrls.join(', '), env });
  } finally {
    await api.stop();
  }
});
