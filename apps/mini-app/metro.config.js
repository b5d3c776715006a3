const { createMetroConfig } = require('@tamnat/mobile/createMetroConfig');

module.exports = createMetroConfig(__dirname);
