const { createMetroConfig } = require('@sotto/mobile/metro.config.base');

module.exports = createMetroConfig(__dirname);
