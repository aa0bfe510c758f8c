import type { Profile } from '@sotto/shared';
import type { QueryKey } from '@tanstack/react-query';

import type { RecordStore } from '@/storage/record-store';
import {
  PREFERENCES_KEY,
  PROFILE_KEY,
  readPreferences,
  readProfile,
  type Preferences,
} from '@/storage/settings';

export interface RecordQuery<Data> {
  queryKey: QueryKey;
  queryFn: () => Data | Promise<Data>;
  meta: { keyPrefixes: readonly string[] };
  gcTime?: number;
}

export function getProfileQuery(store: RecordStore): RecordQuery<Profile> {
  return {
    queryKey: ['profile'],
    queryFn: () => readProfile(store),
    meta: { keyPrefixes: [PROFILE_KEY] },
    gcTime: Infinity,
  };
}

export function getPreferencesQuery(store: RecordStore): RecordQuery<Preferences> {
  return {
    queryKey: ['preferences'],
    queryFn: () => readPreferences(store),
    meta: { keyPrefixes: [PREFERENCES_KEY] },
    gcTime: Infinity,
  };
}
