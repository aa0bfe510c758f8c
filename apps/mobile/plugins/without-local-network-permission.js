const { withInfoPlist } = require('expo/config-plugins');

/** Expo applies expo-dev-client's plugin wherever it resolves, also to a project that omits it. */
module.exports = function withoutLocalNetworkPermission(config) {
  return withInfoPlist(config, (modConfig) => {
    delete modConfig.modResults.NSLocalNetworkUsageDescription;
    delete modConfig.modResults.NSBonjourServices;
    return modConfig;
  });
};
