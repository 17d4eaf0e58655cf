/** Packages that ship only ES modules or untranspiled source, beyond those in the preset's own list. */
const UNTRANSPILED_PACKAGES = [
  'p-queue',
  'p-timeout',
  '@shopify/flash-list',
  '@exodus/bytes',
  'encoding-sniffer',
  '@mapbox',
  '@iternio',
];

function createProject(platform) {
  const [packagePattern, ...otherPatterns] = require(`jest-expo/${platform}/jest-preset`).transformIgnorePatterns;
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    rootDir: __dirname,
    testMatch: ['<rootDir>/test/components/**/*.test.ts?(x)'],
    resolver: 'react-native-worklets/jest/resolver',
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/test/support/native-mocks.ts'],
    // `renderRouter` enables fake timers, and p-queue advances through `queueMicrotask`.
    fakeTimers: { doNotFake: ['queueMicrotask'] },
    moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1' },
    transformIgnorePatterns: [
      packagePattern.replace('(?!(', `(?!(${UNTRANSPILED_PACKAGES.join('|')}|`),
      ...otherPatterns,
    ],
  };
}

module.exports = { projects: ['ios', 'android'].map(createProject), maxWorkers: 2, testTimeout: 120_000 };
