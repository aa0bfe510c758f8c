import {
  profileSchema,
  reminderSettingSchema,
  type Profile,
  type ReminderSetting,
} from '@sotto/shared';
import { z } from 'zod';

import type { RecordStore } from './record-store';

export const PROFILE_KEY = 'profile';
export const PREFERENCES_KEY = 'preferences';

const preferencesSchema = z.object({
  hasAiConsent: z.boolean(),
  /** The country whose crisis line is offered. Null follows the device's region. */
  crisisRegionCode: z.string().nullable(),
  isAppLockEnabled: z.boolean(),
  isBackupEnabled: z.boolean(),
  reminder: reminderSettingSchema,
});
export type Preferences = z.infer<typeof preferencesSchema>;

const DEFAULT_REMINDER: ReminderSetting = {
  enabled: false,
  time: '21:00',
  weekdays: [0, 1, 2, 3, 4, 5, 6],
};

const DEFAULT_PREFERENCES: Preferences = {
  hasAiConsent: false,
  crisisRegionCode: null,
  isAppLockEnabled: false,
  isBackupEnabled: true,
  reminder: DEFAULT_REMINDER,
};

/** Saves `initialProfile` if there is no readable profile. */
export function ensureProfile(store: RecordStore, initialProfile: Profile): Promise<void> {
  return store.update(PROFILE_KEY, profileSchema, (profile) => (profile ? null : initialProfile));
}

export async function readProfile(store: RecordStore): Promise<Profile> {
  const profile = await store.read(PROFILE_KEY, profileSchema);
  if (!profile) throw new Error(`Record "${PROFILE_KEY}" is missing; ensureProfile must run first`);
  return profile;
}

export function updateProfile(store: RecordStore, changes: Partial<Profile>): Promise<void> {
  return store.update(
    PROFILE_KEY,
    profileSchema,
    (profile) => profile && { ...profile, ...changes },
  );
}

export async function readPreferences(store: RecordStore): Promise<Preferences> {
  return (await store.read(PREFERENCES_KEY, preferencesSchema)) ?? DEFAULT_PREFERENCES;
}

export function updatePreferences(
  store: RecordStore,
  changes: Partial<Preferences>,
): Promise<void> {
  return store.update(PREFERENCES_KEY, preferencesSchema, (preferences) => ({
    ...(preferences ?? DEFAULT_PREFERENCES),
    ...changes,
  }));
}
