import { createAiProvider } from './ai/provider';
import { buildApp } from './app';
import { readProviderConfig, readServerConfig, readStoreConfig } from './config';
import { migrateDatabase } from './database/migrate';
import { closeOnSignals } from './http/shutdown';
import { createStoreVerifiers } from './purchases/create-store-verifiers';

const config = readServerConfig(process.env);
const provider = createAiProvider(readProviderConfig(process.env));
const storeVerifiers = createStoreVerifiers(readStoreConfig(process.env));

await migrateDatabase(config.database.url);
const app = buildApp({ ...config, provider, storeVerifiers });
closeOnSignals(app);
await app.listen({ host: config.host, port: config.port });
