import { installReplySchema } from '@sotto/shared';

import type { Services } from '@/services';
import type { RecordStore } from '@/storage/record-store';
import { readProfile, updateProfile } from '@/storage/settings';
import { sendRequest } from './send-request';

export const INSTALL_ID_KEY = 'installId';
export const TOKEN_KEY = 'relayToken';

export interface Credentials {
  /** The wallet's identity, which is also its recovery code. */
  getInstallId(): Promise<string>;
  /** Registers the install if there is no token yet. */
  getToken(): Promise<string>;
  /** Registers again, unless a concurrent call has already replaced `rejectedToken`. */
  replaceToken(rejectedToken: string): Promise<string>;
}

export function createCredentials(services: Services, store: RecordStore): Credentials {
  const { secureStorage } = services;
  // Each registration invalidates the previous token, so concurrent calls share one.
  let registration: Promise<string> | null = null;

  async function saveSecret(key: string, value: string): Promise<void> {
    // After Delete all data, a late write would hand the old wallet to the new install.
    if (store.isClosed) throw new Error(`Cannot save "${key}" after the store has been closed`);
    await secureStorage.setItem(key, value);
  }

  async function getInstallId(): Promise<string> {
    const profile = await readProfile(store);
    // The keychain outlives an iOS reinstall, so its copy leads back to the existing wallet.
    const savedInstallId = await secureStorage.getItem(INSTALL_ID_KEY);
    if (savedInstallId === null) await saveSecret(INSTALL_ID_KEY, profile.installId);
    else if (savedInstallId !== profile.installId) {
      await updateProfile(store, { installId: savedInstallId });
    }
    return savedInstallId ?? profile.installId;
  }

  async function registerInstall(): Promise<string> {
    const installId = await getInstallId();
    const { firstUseAt } = await readProfile(store);
    const { token } = await sendRequest(services, {
      method: 'POST',
      path: '/v1/install',
      body: { installId, firstUseAt },
      replySchema: installReplySchema,
    });
    await saveSecret(TOKEN_KEY, token);
    return token;
  }

  async function resolveToken(rejectedToken?: string): Promise<string> {
    // The saved token may already belong to the install that replaced this one.
    if (store.isClosed) throw new Error('Cannot call the relay after the store has been closed');
    const token = await secureStorage.getItem(TOKEN_KEY);
    if (token !== null && token !== rejectedToken) return token;
    registration ??= registerInstall().finally(() => (registration = null));
    return registration;
  }

  return { getInstallId, getToken: () => resolveToken(), replaceToken: resolveToken };
}
