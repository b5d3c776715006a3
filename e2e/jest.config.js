const { createPhoneProjects } = require('@tamnat/mobile/jest/projects');

module.exports = {
  projects: createPhoneProjects({
    roots: ['<rootDir>/phone'],
    setupFilesAfterEnv: ['<rootDir>/phone/support/setup.js'],
  }),
  testTimeout: 120_000,
  // A worker retains each test file's modules, so it is restarted past this heap size.
  workerIdleMemoryLimit: '1GB',
};
