/** Packages that publish only ES modules or untranspiled source. */
const TRANSPILED_PACKAGE_PREFIXES = [
  '@expo',
  '@gorhom',
  '@react-native',
  '@react-navigation',
  '@shopify/flash-list',
  'expo',
  'lucide-react-native',
  'react-native',
  'standard-navigation',
];

function createProject(platform) {
  return {
    preset: `jest-expo/${platform}`,
    displayName: platform,
    roots: ['<rootDir>/src', '<rootDir>/dev'],
    testMatch: ['**/*.test.js'],
    resolver: 'react-native-worklets/jest/resolver.js',
    setupFilesAfterEnv: ['<rootDir>/jest.setup.js'],
    transform: { '\\.mjs$': 'babel-jest' },
    transformIgnorePatterns: [
      `/node_modules/(?!${TRANSPILED_PACKAGE_PREFIXES.join('|')})`,
      '/node_modules/react-native-reanimated/plugin/',
      '/node_modules/@react-native/babel-preset/',
    ],
  };
}

module.exports = {
  projects: [createProject('ios'), createProject('android')],
  testTimeout: 240_000,
  // A worker with a larger heap can take longer to exit than Jest waits.
  workerIdleMemoryLimit: '1GB',
};
