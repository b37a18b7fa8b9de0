const path = require('node:path');
const { getAndroidPreset, getIOSPreset } = require('jest-expo/config');

const SCRIPT_PATTERN = '\\.[jt]sx?$';
const ES_MODULE_PACKAGES =
  'react-native|@react-native|expo|@expo|standard-navigation|@shopify/flash-list|lucide|d3-|internmap';

function createProject({
  watchPlugins: _watchPlugins,
  passWithNoTests: _passWithNoTests,
  maxWorkers: _maxWorkers,
  ...preset
}) {
  const [babelJest, babelOptions] = preset.transform[SCRIPT_PATTERN];
  const transformer = [
    babelJest,
    { ...babelOptions, plugins: [require.resolve('./support/require-context-plugin.cjs')] },
  ];

  return {
    ...preset,
    rootDir: path.join(__dirname, '../..'),
    roots: ['<rootDir>/test/app', '<rootDir>/apps/mobile'],
    testMatch: ['**/*.test.ts?(x)'],
    testEnvironment: require.resolve('./support/environment.cjs'),
    resolver: 'react-native-reanimated/jest/resolver',
    transform: { ...preset.transform, [SCRIPT_PATTERN]: transformer, '\\.mjs$': transformer },
    transformIgnorePatterns: [
      `/node_modules/(?!${ES_MODULE_PACKAGES})`,
      ...preset.transformIgnorePatterns.slice(1),
    ],
    setupFiles: [...preset.setupFiles, 'react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: [
      require.resolve('./support/node-transport.ts'),
      require.resolve('./support/native-mocks.ts'),
      require.resolve('./support/bottom-sheet-mock.ts'),
      require.resolve('./support/console-errors.ts'),
    ],
  };
}

module.exports = {
  projects: [createProject(getIOSPreset()), createProject(getAndroidPreset())],
  maxWorkers: 2,
  // The first render with an empty Babel cache transforms all of React Native.
  testTimeout: 180_000,
};
