import type { Profile } from '@sotto/shared';
import type { QueryKey } from '@tanstack/react-query';

import { hasKeyWithPrefix } from '@/storage/key-index';
import type { RecordStore } from '@/storage/record-store';
import {
  PREFERENCES_KEY,
  PROFILE_KEY,
  readPreferences,
  readProfile,
  type Preferences,
} from '@/storage/settings';

export interface RecordRead<Data> {
  queryKey: QueryKey;
  /** `read` runs again whenever a record whose key starts with one of these changes. */
  keyPrefixes: readonly string[];
  read: (store: RecordStore) => Data | Promise<Data>;
}

interface RecordQuery<Data> {
  queryKey: QueryKey;
  queryFn: () => Promise<Data>;
  meta: { keyPrefixes: readonly string[] };
  gcTime?: number;
}

export function createRecordQuery<Data>(
  store: RecordStore,
  { queryKey, keyPrefixes, read }: RecordRead<Data>,
): RecordQuery<Data> {
  // TanStack Query does not restart a first fetch that is invalidated, and caches it as fresh.
  async function readUntilCurrent(): Promise<Data> {
    let isStale = false;
    const unsubscribe = store.subscribe((changedKeys) => {
      isStale ||= hasKeyWithPrefix(changedKeys, keyPrefixes);
    });
    try {
      const data = await read(store);
      return isStale ? readUntilCurrent() : data;
    } finally {
      unsubscribe();
    }
  }
  return { queryKey, queryFn: readUntilCurrent, meta: { keyPrefixes } };
}

export function getProfileQuery(store: RecordStore): RecordQuery<Profile> {
  const profileRead = { queryKey: ['profile'], keyPrefixes: [PROFILE_KEY], read: readProfile };
  return { ...createRecordQuery(store, profileRead), gcTime: Infinity };
}

export function getPreferencesQuery(store: RecordStore): RecordQuery<Preferences> {
  const preferencesRead = {
    queryKey: ['preferences'],
    keyPrefixes: [PREFERENCES_KEY],
    read: readPreferences,
  };
  return { ...createRecordQuery(store, preferencesRead), gcTime: Infinity };
}
