const path = require('node:path');

const unitConfig = require('../../../jest.config');

const rootDir = path.join(__dirname, '../../..');

function deriveProject(displayName, overrides) {
  const project = unitConfig.projects.find((candidate) => candidate.displayName === displayName);
  const setupFilesAfterEnv = [
    ...(project.setupFilesAfterEnv ?? []),
    path.join(__dirname, 'setupEmulatorTests.js'),
  ];
  return {
    ...project,
    rootDir,
    testPathIgnorePatterns: ['/node_modules/'],
    setupFilesAfterEnv,
    ...overrides,
  };
}

/** *.emulator.test.ts runs in Node, and *.emulator.test.tsx under the iOS preset. */
module.exports = {
  rootDir,
  testTimeout: unitConfig.testTimeout,
  projects: [
    deriveProject('node', { testMatch: ['**/*.emulator.test.ts'] }),
    deriveProject('ios', {
      testMatch: ['**/*.emulator.test.tsx'],
      testEnvironment: path.join(__dirname, 'NetworkedPhoneEnvironment.js'),
    }),
  ],
};
