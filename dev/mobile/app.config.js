const { createAppConfig } = require('@sotto/mobile/app.config.base');

module.exports = ({ projectRoot }) => {
  const appConfig = createAppConfig({
    projectRoot,
    applicationId: 'app.sotto.journal.dev',
    extra: {
      relayUrl: process.env.SOTTO_RELAY_URL,
      aiProviderName: process.env.SOTTO_AI_PROVIDER_NAME ?? 'OpenAI',
      privacyPolicyUrl: process.env.SOTTO_PRIVACY_POLICY_URL,
    },
  });

  return {
    ...appConfig,
    platforms: [...appConfig.platforms, 'web'],
    web: { output: 'single', favicon: appConfig.icon },
  };
};
