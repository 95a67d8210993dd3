// Exports the Android and iOS release bundles into dist/, then checks their content and size.
const fs = require('node:fs');
const path = require('node:path');

const testLogin = require('../dev/testLogin.json');
const { runCommand, runScript } = require('./lib/commands');
const { ROOT_DIRECTORY, getNpmExecutable } = require('./lib/project');

const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, 'dist');
const MAX_BUNDLE_MEGABYTES = 5.5;
const DEVELOPMENT_SOURCE_PATTERN = /^(dev|e2e|src\/test)\/|^src\/.*\.test\.js$/;

const readJson = (filePath) => JSON.parse(fs.readFileSync(filePath, 'utf8'));

function checkBundle(platform, bundlePath) {
  const sources = readJson(`${bundlePath}.map`).sources.map((source) =>
    source.replace(ROOT_DIRECTORY, '').replace(/^\//, ''),
  );
  // If the path format changed, DEVELOPMENT_SOURCE_PATTERN would silently match nothing.
  if (!sources.includes('src/App.js')) {
    throw new Error(`The ${platform} source map does not list src/App.js.`);
  }
  const developmentSources = sources.filter((source) => DEVELOPMENT_SOURCE_PATTERN.test(source));
  if (developmentSources.length > 0) {
    throw new Error(`The ${platform} bundle contains ${developmentSources.join(', ')}.`);
  }

  const bundle = fs.readFileSync(bundlePath);
  // A Hermes source map does not list JSON modules.
  if (bundle.includes(testLogin.password)) {
    throw new Error(`The ${platform} bundle contains the password of dev/testLogin.json.`);
  }

  const megabytes = bundle.length / 1e6;
  const summary = `The ${platform} bundle is ${megabytes.toFixed(2)} MB`;
  if (megabytes >= MAX_BUNDLE_MEGABYTES) {
    throw new Error(`${summary}; the limit is ${MAX_BUNDLE_MEGABYTES} MB.`);
  }
  console.log(`${summary} and contains no development code (${sources.length} modules).`);
}

runScript(async () => {
  const args = ['export', '--source-maps', '--output-dir', OUTPUT_DIRECTORY];
  // The Hermes compiler has no Linux Arm build.
  if (process.platform === 'linux' && process.arch === 'arm64') args.push('--no-bytecode');
  await runCommand(getNpmExecutable('expo'), args);

  const { fileMetadata } = readJson(path.join(OUTPUT_DIRECTORY, 'metadata.json'));
  for (const platform of ['android', 'ios']) {
    checkBundle(platform, path.join(OUTPUT_DIRECTORY, fileMetadata[platform].bundle));
  }
  if (!process.env.EXPO_PUBLIC_API_URL?.startsWith('https://')) {
    console.warn('EXPO_PUBLIC_API_URL is not an https:// URL, so these bundles refuse to start.');
  }
});
