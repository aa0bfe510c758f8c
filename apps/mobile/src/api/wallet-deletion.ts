import type { SecureStorage, Services } from '@/services';
import type { RecordStore } from '@/storage/record-store';
import { INSTALL_ID_KEY, TOKEN_KEY } from './credentials';
import { hasErrorCode } from './relay-error';
import { sendRequest } from './send-request';

/** Holds one token for each wipe whose wallet still exists. A bearer token has no spaces. */
const PENDING_TOKENS_KEY = 'pendingWalletDeletionToken';
const TOKEN_SEPARATOR = ' ';

async function readPendingTokens(secureStorage: SecureStorage): Promise<string[]> {
  return (await secureStorage.getItem(PENDING_TOKENS_KEY))?.split(TOKEN_SEPARATOR) ?? [];
}

function savePendingTokens(secureStorage: SecureStorage, tokens: string[]): Promise<void> {
  return tokens.length === 0
    ? secureStorage.removeItem(PENDING_TOKENS_KEY)
    : secureStorage.setItem(PENDING_TOKENS_KEY, [...new Set(tokens)].join(TOKEN_SEPARATOR));
}

/** Removes the install's credentials, and keeps its token for the deletion of its wallet only. */
export async function retireCredentials(secureStorage: SecureStorage): Promise<void> {
  const token = await secureStorage.getItem(TOKEN_KEY);
  if (token !== null) {
    await savePendingTokens(secureStorage, [...(await readPendingTokens(secureStorage)), token]);
  }
  await secureStorage.removeItem(TOKEN_KEY);
  await secureStorage.removeItem(INSTALL_ID_KEY);
}

/** Deletes the wallets of retired tokens. Rejects at the first failure, which stays pending. */
export async function sendWalletDeletions(services: Services, store: RecordStore): Promise<void> {
  const { secureStorage } = services;
  for (const token of await readPendingTokens(secureStorage)) {
    try {
      // Not through the relay client, which answers a 401 by retrying with the new wallet's token.
      await sendRequest(services, { method: 'DELETE', path: '/v1/wallet', token });
    } catch (error) {
      if (!hasErrorCode(error, 'unauthorized')) throw error;
    }
    const pendingTokens = await readPendingTokens(secureStorage);
    // Another wipe may be adding its token, which a write from here could drop.
    if (store.isClosed) return;
    await savePendingTokens(
      secureStorage,
      pendingTokens.filter((pendingToken) => pendingToken !== token),
    );
  }
}
