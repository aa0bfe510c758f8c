import cors from '@fastify/cors';
import {
  buildApp,
  closeOnSignals,
  createAiProvider,
  migrateDatabase,
  readProviderConfig,
  readServerConfig,
} from '@sotto/relay';

import { getDatabaseUrl } from './database';
import { scenarioRoutes, walletControlRoutes } from './dev-routes';
import { createStandInProvider } from './provider/server';
import { standInStoreVerifier } from './store-verifier';

/** Browser tests install many wallets from one address. The environment overrides these. */
const DEV_DEFAULTS = {
  LOG_LEVEL: 'warn',
  REQUESTS_PER_MINUTE: '1000000',
  PAID_CALLS_PER_MINUTE: '1000000',
  INSTALLS_PER_HOUR: '1000000',
  TRANSFERS_PER_HOUR: '1000000',
  TRIAL_CREDITS_PER_DAY: '1000000',
};

const config = readServerConfig({
  ...DEV_DEFAULTS,
  ...process.env,
  DATABASE_URL: getDatabaseUrl(),
});
const hasRealProvider = Boolean(process.env.AI_BASE_URL || process.env.AI_API_KEY);
const standInProvider = createStandInProvider();
const providerConfig = hasRealProvider
  ? readProviderConfig(process.env)
  : await standInProvider.start();

await migrateDatabase(config.database.url);
const app = buildApp({
  ...config,
  provider: createAiProvider(providerConfig),
  storeVerifiers: { appStore: standInStoreVerifier, googlePlay: standInStoreVerifier },
});
app.register(cors, { methods: ['GET', 'HEAD', 'POST', 'PUT', 'PATCH', 'DELETE'] });
app.register(walletControlRoutes);
app.register(scenarioRoutes, { provider: standInProvider });
app.addHook('onClose', () => standInProvider.server.close());
closeOnSignals(app);

const address = await app.listen({ host: config.host, port: config.port });
const providerName = hasRealProvider ? new URL(providerConfig.baseUrl).host : 'the stand-in';
console.log(`Relay listening at ${address}, with ${providerName} as its AI provider`);
