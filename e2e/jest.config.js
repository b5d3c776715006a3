const { createPhoneProjects } = require('@tamnat/mobile/jest/projects');

module.exports = {
  projects: createPhoneProjects({
    roots: ['<rootDir>/phone'],
    setupFilesAfterEnv: ['<rootDir>/phone/support/setup.js'],
  }),
  testTimeout: 120_000,
};
