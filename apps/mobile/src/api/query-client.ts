import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { QueryClient } from '@tanstack/react-query';
import {
  persistQueryClientRestore,
  persistQueryClientSave,
} from '@tanstack/react-query-persist-client';
import { z } from 'zod';

import { hasKeyWithPrefix } from '@/storage/key-index';
import type { RecordStore } from '@/storage/record-store';

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: {
      /** The query is invalidated when a record whose key starts with one of these changes. */
      keyPrefixes: readonly string[];
    };
  }
}

export const WALLET_QUERY_KEY = ['wallet'] as const;

export function createQueryClient(store: RecordStore): QueryClient {
  const queryClient = new QueryClient({
    defaultOptions: {
      // In any other network mode, a paid call made offline would run, and charge, on reconnect.
      queries: { networkMode: 'always', retry: false, staleTime: Infinity },
      mutations: { networkMode: 'always', retry: false },
    },
  });
  queryClient.setQueryDefaults(WALLET_QUERY_KEY, { gcTime: Infinity });

  store.subscribe((changedKeys) => {
    void queryClient.invalidateQueries({
      predicate: ({ meta }) => hasKeyWithPrefix(changedKeys, meta?.keyPrefixes ?? []),
    });
  });
  return queryClient;
}

/** Restores the wallet, and saves it whenever it changes. No other query is persisted. */
export async function persistWalletQuery(
  queryClient: QueryClient,
  store: RecordStore,
): Promise<void> {
  const persister = createAsyncStoragePersister({
    key: 'walletCache',
    storage: {
      getItem: (key) => store.read(key, z.string()),
      setItem: (key, value) => store.write({ [key]: value }),
      removeItem: (key) => store.remove([key]),
    },
  });
  // A cache that cannot be restored is discarded, and the wallet is fetched again.
  await Promise.allSettled([
    persistQueryClientRestore({ queryClient, persister, maxAge: Infinity }),
  ]);

  const isWalletQuery = ({ queryKey }: { queryKey: readonly unknown[] }): boolean =>
    queryKey[0] === WALLET_QUERY_KEY[0];

  queryClient.getQueryCache().subscribe((event) => {
    if (event.type !== 'updated' || event.action.type !== 'success') return;
    if (!isWalletQuery(event.query)) return;
    void persistQueryClientSave({
      queryClient,
      persister,
      dehydrateOptions: {
        shouldDehydrateQuery: isWalletQuery,
        shouldDehydrateMutation: () => false,
      },
    });
  });
}
