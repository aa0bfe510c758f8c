const { createAppConfig } = require('./app.config.base');
const withoutLocalNetworkPermission = require('./plugins/without-local-network-permission');

function assertReleaseSettings({ relayUrl = '', aiProviderName }) {
  if (!relayUrl.startsWith('https://') || !URL.canParse(relayUrl)) {
    throw new Error(
      `SOTTO_RELAY_URL must be an https URL in a production build, received "${relayUrl}"`,
    );
  }
  if (!aiProviderName) {
    throw new Error(
      'SOTTO_AI_PROVIDER_NAME must be set in a production build: the consent screen names the provider',
    );
  }
}

module.exports = ({ projectRoot }) => {
  const extra = {
    relayUrl: process.env.SOTTO_RELAY_URL,
    aiProviderName: process.env.SOTTO_AI_PROVIDER_NAME,
    privacyPolicyUrl: process.env.SOTTO_PRIVACY_POLICY_URL,
  };
  // The Expo CLI sets NODE_ENV to "production" whenever it makes a release bundle.
  if (process.env.NODE_ENV === 'production') assertReleaseSettings(extra);

  const appConfig = createAppConfig({ projectRoot, applicationId: 'app.sotto.journal', extra });
  return { ...appConfig, plugins: [...appConfig.plugins, withoutLocalNetworkPermission] };
};
