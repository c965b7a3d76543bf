const path = require('node:path');

const ESM_PACKAGES = [
  '@expo',
  '@react-native',
  '@react-navigation',
  '@shopify/flash-list',
  'd3-',
  'expo',
  'internmap',
  'react-native',
  'standard-navigation',
];

const transformIgnorePatterns = [
  `/node_modules/(?!(${ESM_PACKAGES.join('|')}))`,
  '/node_modules/react-native-reanimated/plugin/',
  '/node_modules/@react-native/babel-preset/',
];

function createTestMatch(directories) {
  return directories.map((directory) => `<rootDir>/tests/${directory}/**/*.test.{js,jsx}`);
}

function createPlatformProject(platform, directories) {
  const { watchPlugins, ...preset } = require(`jest-expo/${platform}/jest-preset`);
  return {
    ...preset,
    displayName: platform,
    testMatch: createTestMatch(directories),
    resolver: 'react-native-worklets/jest/resolver.js',
    transform: { ...preset.transform, '\\.mjs$': preset.transform['\\.[jt]sx?$'] },
    transformIgnorePatterns,
    setupFiles: [...preset.setupFiles, 'react-native-gesture-handler/jestSetup.js'],
    setupFilesAfterEnv: [path.join(__dirname, 'tests/helpers/setupRendering.js')],
  };
}

module.exports = {
  // The first test of a file also transforms React Native, which is slow with an empty cache.
  testTimeout: 120_000,
  projects: [
    {
      displayName: 'node',
      testMatch: createTestMatch(['domain', 'database', 'services', 'utils', 'dev', 'scripts']),
      transform: { '\\.m?jsx?$': 'babel-jest' },
      transformIgnorePatterns,
    },
    createPlatformProject('ios', ['acceptance', 'adapters']),
    // Screen tests run once, under the platform that has a hardware Back button.
    createPlatformProject('android', ['acceptance', 'adapters', 'components', 'screens']),
  ],
};
