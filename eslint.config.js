const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');
const globals = require('globals');

/** Directories of src/. Each may import only from those after it; a nested array is one layer. */
const LAYERS = [
  'navigation',
  'screens',
  'components',
  'hooks',
  'context',
  'api',
  ['utils', 'constants'],
].map((layer) => [layer].flat().map((directory) => `./src/${directory}`));

const layerZones = LAYERS.slice(1).map((layer, index) => ({
  target: layer,
  from: ['./src/App.js', ...LAYERS.slice(0, index + 1).flat()],
  message: 'Imports run one way: see LAYERS in eslint.config.js.',
}));

const deviceZones = [
  {
    target: ['./src/App.js', ...LAYERS.flat()],
    from: './src/device',
    message: 'The entry point passes device services to App; read them from their context.',
  },
  {
    target: './src/device',
    from: ['./src/App.js', ...LAYERS.slice(0, -1).flat()],
    message: 'A device service may import only from utils and constants.',
  },
];

const releaseZone = {
  target: ['./index.js', './src'],
  from: ['./dev', './e2e', './src/test'],
  message: 'Only tests may import development code.',
};

const BARREL_MODULES = {
  'lucide-react-native': 'lucide-react-native/icons/store',
  'lucide-react-native/icons': 'lucide-react-native/icons/store',
  'date-fns': 'date-fns/format',
  'date-fns/locale': 'date-fns/locale/en-GB',
  '@expo-google-fonts/inter': '@expo-google-fonts/inter/400Regular',
};

// Node implements all of these, so no test detects their use.
const hermesRules = {
  'no-restricted-properties': [
    'error',
    ...['RelativeTimeFormat', 'PluralRules', 'ListFormat', 'DisplayNames', 'Segmenter'].map(
      (property) => ({ object: 'Intl', property, message: 'Hermes does not implement it.' }),
    ),
    { property: 'formatToParts', message: 'Hermes on iOS lacks NumberFormat.formatToParts.' },
    { property: 'toSorted', message: 'Hermes does not implement it; sort a copy.' },
  ],
  'no-restricted-syntax': [
    'error',
    {
      selector: 'Property[key.name=/^(notation|compactDisplay|signDisplay)$/]',
      message: 'Hermes on iOS does not support this Intl.NumberFormat option.',
    },
  ],
};

module.exports = defineConfig([
  globalIgnores(['**/dist/', '**/.expo/', 'server/', 'test-results/', 'src/api/schema.d.ts']),
  expoConfig,
  {
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'no-restricted-imports': [
        'error',
        ...Object.entries(BARREL_MODULES).map(([name, example]) => ({
          name,
          message: `Metro bundles the whole package; import by subpath, such as '${example}'.`,
        })),
      ],
    },
  },
  {
    files: ['index.js', 'src/**/*.js'],
    ignores: ['**/*.test.js', 'src/test/**'],
    rules: {
      ...hermesRules,
      'import/no-restricted-paths': [
        'error',
        { basePath: __dirname, zones: [...layerZones, ...deviceZones, releaseZone] },
      ],
    },
  },
  {
    files: ['**/*.test.js', 'src/test/**', 'dev/jestMocks/**', 'jest.setup.js'],
    languageOptions: { globals: { ...globals.jest, ...globals.node } },
  },
  {
    files: ['**/*.config.js', 'scripts/**', 'e2e/**'],
    languageOptions: { globals: globals.node },
  },
  {
    // Playwright fixtures declare "no dependencies" with an empty destructuring pattern.
    files: ['e2e/**'],
    rules: { 'no-empty-pattern': ['error', { allowObjectPatternsAsParameters: true }] },
  },
]);
