const phoneConfig = require('@tamnat/mobile/app.config');

module.exports = {
  name: phoneConfig.name,
  slug: 'tamnat-mini-app',
  platforms: ['web'],
  web: { favicon: phoneConfig.icon },
};
