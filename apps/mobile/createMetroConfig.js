const { getDefaultConfig } = require('expo/metro-config');

/** Metro inlines `EXPO_PUBLIC_*` values, so its cache must not outlive a change to them. */
function createMetroConfig(projectRoot) {
  const settings = Object.entries(process.env).filter(([name]) => name.startsWith('EXPO_PUBLIC_'));
  return { ...getDefaultConfig(projectRoot), cacheVersion: JSON.stringify(settings.sort()) };
}

module.exports = { createMetroConfig };
