const TRANSFORMED_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  '@shopify/flash-list',
  'reanimated-color-picker',
  'standard-navigation',
  'react-error-boundary',
  'immer',
  '@noble',
];
const COMMON = {
  testPathIgnorePatterns: ['/node_modules/', '\\.emulator\\.test\\.'],
  modulePathIgnorePatterns: ['<rootDir>/dist/', '<rootDir>/dev/.cache/'],
  transformIgnorePatterns: [`/node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')}))`],
};

function createScreenProject(platform) {
  return {
    ...COMMON,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['**/__tests__/**/*.test.tsx'],
    transform: {
      '\\.[jt]sx?$': ['babel-jest', { caller: { name: 'metro', bundler: 'metro', platform } }],
    },
    setupFilesAfterEnv: ['<rootDir>/dev/testing/setupScreenTests.js'],
  };
}

/** The tests that need no emulator: *.test.ts in Node, and *.test.tsx under both phone presets. */
module.exports = {
  testTimeout: 120_000,
  workerIdleMemoryLimit: '1500MB',
  projects: [
    {
      ...COMMON,
      displayName: 'node',
      testEnvironment: 'node',
      testMatch: ['**/__tests__/**/*.test.ts'],
    },
    createScreenProject('ios'),
    createScreenProject('android'),
  ],
};
