const path = require('node:path');

const SUPPORT_DIRECTORY = path.join(__dirname, '../../test/support/phone');
const UNTRANSPILED_PACKAGES =
  'react-native|@react-native|expo|@expo|@react-navigation|standard-navigation|lucide-react-native|@shopify/flash-list|@formatjs';

function createProject(platform, testMatch) {
  const { watchPlugins, ...preset } = require(`jest-expo/${platform}/jest-preset`);
  // With `engine`, Babel compiles for the Hermes version that Metro targets, not for an older one.
  const caller = { name: 'metro', bundler: 'jest', platform, engine: 'hermes' };
  const babelTransform = ['babel-jest', { caller }];
  return {
    ...preset,
    testMatch,
    testEnvironment: path.join(SUPPORT_DIRECTORY, 'jest-environment.cjs'),
    resolver: 'react-native-worklets/jest/resolver',
    transform: { ...preset.transform, '\\.[jt]sx?$': babelTransform, '\\.mjs$': babelTransform },
    transformIgnorePatterns: [`/node_modules/(?!(${UNTRANSPILED_PACKAGES}))`],
    setupFilesAfterEnv: [path.join(SUPPORT_DIRECTORY, 'jest-setup.ts')],
  };
}

module.exports = {
  globalSetup: path.join(SUPPORT_DIRECTORY, 'start-server-process.cjs'),
  globalTeardown: path.join(SUPPORT_DIRECTORY, 'stop-server-process.cjs'),
  testSequencer: path.join(SUPPORT_DIRECTORY, 'jest-sequencer.cjs'),
  testTimeout: 120_000,
  maxWorkers: 2,
  // Acceptance checks and native adapters run under both presets, and the rest under one.
  projects: [
    createProject('ios', ['<rootDir>/src/**/*.test.{ts,tsx}']),
    createProject('android', [
      '<rootDir>/src/**/*.acceptance.test.tsx',
      '<rootDir>/src/device/**/*.test.ts',
    ]),
  ],
};
