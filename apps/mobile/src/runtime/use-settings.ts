import type { Profile } from '@sotto/shared';
import { useSuspenseQuery, type UseMutationResult } from '@tanstack/react-query';

import { updatePreferences, updateProfile, type Preferences } from '@/storage/settings';
import { getPreferencesQuery, getProfileQuery } from './record-queries';
import { useRuntime } from './runtime-context';
import { useRecordMutation } from './use-records';

// `openRuntime` has loaded both records, so neither query ever suspends.

export function useProfile(): Profile {
  return useSuspenseQuery(getProfileQuery(useRuntime().store)).data;
}

export function usePreferences(): Preferences {
  return useSuspenseQuery(getPreferencesQuery(useRuntime().store)).data;
}

export function useUpdateProfile(): UseMutationResult<unknown, Error, Partial<Profile>> {
  return useRecordMutation(updateProfile);
}

export function useUpdatePreferences(): UseMutationResult<unknown, Error, Partial<Preferences>> {
  return useRecordMutation(updatePreferences);
}
