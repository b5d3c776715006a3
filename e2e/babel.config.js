module.exports = require('@tamnat/mobile/babel.config');
