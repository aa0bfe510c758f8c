import type { Entry } from '@sotto/shared';
import { useQuery, type FetchQueryOptions, type UseQueryResult } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';

import { ENTRY_PREFIX, readEntries } from '@/storage/entries';
import type { RecordStore } from '@/storage/record-store';
import type { Runtime } from './open-runtime';
import { createRecordQuery } from './record-queries';
import { useRuntime } from './runtime-context';

function getAllEntriesQuery(store: RecordStore): FetchQueryOptions<Entry[]> {
  return {
    ...createRecordQuery(store, {
      queryKey: ['allEntries'],
      keyPrefixes: [ENTRY_PREFIX],
      read: async () => (await readEntries(store)).filter(({ status }) => status === 'ready'),
    }),
    // Structural sharing would compare every field of the whole diary after each read.
    structuralSharing: false,
  };
}

/** Returns every ready entry, oldest first. Reads the store only if an entry has changed. */
export function fetchAllEntries({ store, queryClient }: Runtime): Promise<Entry[]> {
  return queryClient.fetchQuery(getAllEntriesQuery(store));
}

/** Follows every ready entry, oldest first, while the calling screen has the focus. */
export function useAllEntries(): UseQueryResult<Entry[]> {
  const { store } = useRuntime();
  // Tabs never unmount, so a hidden one would read the whole diary again after each saved entry.
  return useQuery({ ...getAllEntriesQuery(store), subscribed: useIsFocused() });
}
