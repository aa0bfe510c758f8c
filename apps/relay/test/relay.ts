import { inject, onTestFinished } from 'vitest';

import { standInStoreVerifier } from '../../../dev/relay/store-verifier';
import { createAiProvider } from '../src/ai/provider';
import { buildApp } from '../src/app';
import { readServerConfig } from '../src/config';
import { createClient, createWallet } from './client';
import { startProvider } from './provider';

/** Starts a relay on a loopback port for one test. `environment` overrides its settings. */
export async function startRelay({ environment, providerConfig, storeVerifiers } = {}) {
  const provider = await startProvider();
  const logLines = [];
  const app = buildApp({
    ...readServerConfig({
      DATABASE_URL: inject('databaseUrl'),
      REQUESTS_PER_MINUTE: '100000',
      PAID_CALLS_PER_MINUTE: '100000',
      ...environment,
    }),
    log: { level: 'trace', stream: { write: (line) => logLines.push(line) } },
    provider: createAiProvider({ ...provider.config, ...providerConfig }),
    storeVerifiers: storeVerifiers ?? { appStore: standInStoreVerifier },
  });
  const url = await app.listen({ host: '127.0.0.1', port: 0 });
  onTestFinished(() => {
    // `fetch` opens spare connections, which the server does not count as idle.
    app.server.closeAllConnections();
    return app.close();
  });

  return {
    app,
    url,
    provider,
    logLines,
    client: createClient(url),
    createWallet: (options?) => createWallet(url, options),
  };
}

/** Starts a relay and installs one wallet on it. */
export async function startRelayWithWallet(walletOptions?, relayOptions?) {
  const relay = await startRelay(relayOptions);
  return { ...relay, wallet: await relay.createWallet(walletOptions) };
}
