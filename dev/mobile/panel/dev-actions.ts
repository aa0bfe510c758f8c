import { getDayKey } from '@sotto/shared';

import { openRuntime } from '@/runtime';
import type { Services } from '@/services';
import { saveDiaryRecords } from '@/storage/diary-records';
import { updatePreferences, updateProfile } from '@/storage/settings';
import { buildSampleDiary } from '../sample-diary';

export const PROVIDER_SCENARIOS = [
  'success',
  'slow',
  'serverError',
  'rateLimited',
  'refusal',
  'malformed',
  'crisis',
] as const;

export type ProviderScenario = (typeof PROVIDER_SCENARIOS)[number];

/** Adds the sample diary and skips onboarding. The app must relaunch to see it. */
export async function loadSampleDiary(services: Services): Promise<void> {
  const { store } = await openRuntime(services);
  const { profile, ...records } = buildSampleDiary(getDayKey(new Date()));
  await saveDiaryRecords(store, records);
  await updateProfile(store, { ...profile, onboarded: true });
  await updatePreferences(store, { hasAiConsent: true });
}

/** A `trialDaysLeft` of 0 ends the trial. */
export async function setWallet(
  services: Services,
  wallet: { trialDaysLeft: number; credits: number },
): Promise<void> {
  const { credentials, relay } = await openRuntime(services);
  // Replaces a token that the relay no longer knows.
  await relay.getWallet();
  const headers = { authorization: `Bearer ${await credentials.getToken()}` };
  await services.http.post('/dev/wallet', wallet, { headers });
}

export async function setProviderScenario(
  { http }: Services,
  scenario: ProviderScenario,
): Promise<void> {
  await http.put('/dev/provider-scenario', { scenario });
}
