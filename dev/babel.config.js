const miniAppConfig = require('@tamnat/mini-app/babel.config');
const phoneConfig = require('@tamnat/mobile/babel.config');

module.exports = (api) =>
  api.caller((caller) => caller?.platform === 'web') ? miniAppConfig : phoneConfig;
