import { formatTimestamp, type Profile } from '@sotto/shared';
import type { QueryClient } from '@tanstack/react-query';

import { createCredentials, type Credentials } from '@/api/credentials';
import { createQueryClient, persistWalletQuery, WALLET_QUERY_KEY } from '@/api/query-client';
import { createRelayClient, type RelayClient } from '@/api/relay-client';
import { i18n, selectDefaultLanguage } from '@/i18n';
import type { Services } from '@/services';
import { trackBackupChanges } from '@/storage/backup-state';
import { checkFormatVersion } from '@/storage/format-version';
import { RecordStore } from '@/storage/record-store';
import { ensureProfile, readPreferences } from '@/storage/settings';
import { getPreferencesQuery, getProfileQuery } from './record-queries';

/** The objects that live from a launch until the app ends or all data is deleted. */
export interface Runtime {
  services: Services;
  store: RecordStore;
  credentials: Credentials;
  relay: RelayClient;
  queryClient: QueryClient;
}

function createInitialProfile({ system }: Services): Profile {
  return {
    installId: system.createId(),
    lang: selectDefaultLanguage(system.getLocale().languageTags),
    skill: 'selfAwareness',
    goals: [],
    introText: null,
    firstUseAt: formatTimestamp(new Date()),
    onboarded: false,
  };
}

export async function openRuntime(services: Services): Promise<Runtime> {
  const store = await RecordStore.open(services.keyValueStorage);
  trackBackupChanges(store);
  await checkFormatVersion(store);
  await ensureProfile(store, createInitialProfile(services));

  const queryClient = createQueryClient(store);
  const [profile] = await Promise.all([
    queryClient.fetchQuery(getProfileQuery(store)),
    queryClient.fetchQuery(getPreferencesQuery(store)),
    persistWalletQuery(queryClient, store),
  ]);
  await i18n.changeLanguage(profile.lang);

  const credentials = createCredentials(services, store);
  const relay = createRelayClient({
    services,
    credentials,
    hasAiConsent: async () => (await readPreferences(store)).hasAiConsent,
    onBalanceChange: () => void queryClient.invalidateQueries({ queryKey: WALLET_QUERY_KEY }),
  });
  return { services, store, credentials, relay, queryClient };
}
