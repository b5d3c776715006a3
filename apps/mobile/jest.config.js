const { createPhoneProjects } = require('./jest/projects');

module.exports = { projects: createPhoneProjects(), testTimeout: 60_000 };
