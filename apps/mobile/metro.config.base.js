const { getDefaultConfig } = require('expo/metro-config');

/** Shared by the production and the development entry, so that both run the same transforms. */
function createMetroConfig(projectRoot) {
  const config = getDefaultConfig(projectRoot);
  // Babel's module transform, which is React Native's default and the one that Jest runs, assigns
  // most exports. Expo's own defines a getter for each, which is one more function in the bytecode.
  config.transformer.getTransformOptions = async () => ({
    transform: { experimentalImportSupport: false, inlineRequires: false },
  });
  return config;
}

module.exports = { createMetroConfig };
