const phoneConfig = require('@tamnat/mobile/babel.config');

module.exports = {
  ...phoneConfig,
  // The preset would add the Worklets plugin without its options for the web.
  presets: [['babel-preset-expo', { reanimated: false, worklets: false }]],
  plugins: [
    [
      'react-native-worklets/plugin',
      { omitNativeOnlyData: true, substituteWebPlatformChecks: true },
    ],
  ],
};
