// What another entry point needs to build the relay around its own provider and stores.
export { createAiProvider } from './ai/provider';
export { buildApp } from './app';
export { readProviderConfig, readServerConfig, type ProviderConfig } from './config';
export { migrateDatabase } from './database/migrate';
export { wallets } from './database/schema';
export { RelayError } from './http/relay-error';
export { closeOnSignals } from './http/shutdown';
export type { StoreVerifier } from './purchases/store-verifier';
export { requireWallet } from './wallet/authenticate';
export { readWallet } from './wallet/wallets';
