const miniAppConfig = require('@tamnat/mini-app/app.config');
const phoneConfig = require('@tamnat/mobile/app.config');

module.exports = { ...phoneConfig, platforms: ['ios', 'android', 'web'], web: miniAppConfig.web };
