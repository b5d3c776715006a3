const { execFileSync } = require('node:child_process');

const chromiumPath =
  process.env.CHROMIUM_PATH ?? execFileSync('which', ['chromium'], { encoding: 'utf8' }).trim();

module.exports = {
  workers: 1,
  timeout: 90_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    launchOptions: { executablePath: chromiumPath },
    actionTimeout: 20_000,
    viewport: { width: 390, height: 844 },
    isMobile: true,
    hasTouch: true,
    locale: 'th-TH',
    timezoneId: 'America/Los_Angeles',
    geolocation: { latitude: 13.7262, longitude: 100.5812 },
    permissions: ['geolocation'],
  },
  projects: [
    { name: 'mini-app', testDir: 'mini-app' },
    { name: 'screenshots', testDir: 'screenshots' },
  ],
};
