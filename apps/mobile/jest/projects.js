/** Returns a Jest project for each phone platform, with `options` added. */
function createPhoneProjects({ setupFilesAfterEnv = [], ...options } = {}) {
  return ['ios', 'android'].map((platform) => ({
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testPathIgnorePatterns: platform === 'ios' ? ['\\.android\\.test\\.js$'] : [],
    testEnvironment: require.resolve('./environment'),
    resolver: 'react-native-worklets/jest/resolver.js',
    // As in Metro, the bottom sheet's worklets must be compiled from its source.
    moduleNameMapper: { '^@gorhom/bottom-sheet$': '@gorhom/bottom-sheet/src' },
    transformIgnorePatterns: [
      '/node_modules/(?!(@?react-native|@?expo|@react-navigation|standard-navigation|@gorhom))',
    ],
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: [require.resolve('./setup'), ...setupFilesAfterEnv],
    ...options,
  }));
}

// No screen may depend on the device's zone, so tests run far from Bangkok.
process.env.TZ = 'America/Los_Angeles';

module.exports = { createPhoneProjects };
