const { createMetroConfig } = require('./metro.config.base');

module.exports = createMetroConfig(__dirname);
