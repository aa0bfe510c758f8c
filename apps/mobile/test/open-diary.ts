import type { DiaryRecords, Profile } from '@sotto/shared';

// The barrel, `@/runtime`, would also load the router and every component.
import { openRuntime } from '@/runtime/open-runtime';
import { saveDiaryRecords } from '@/storage/diary-records';
import { updatePreferences, updateProfile, type Preferences } from '@/storage/settings';
import { buildDiary } from './builders';
import { createFakePhone } from './fake-phone';

export interface PhoneContents extends Partial<DiaryRecords> {
  profile?: Partial<Profile>;
  preferences?: Partial<Preferences>;
  wallet?: { credits: number; trialDaysLeft: number };
}

export type Diary = Awaited<ReturnType<typeof openDiary>>;

/** Opens the runtime of a user who has finished onboarding and agreed to AI. Renders nothing. */
export async function openDiary(contents: PhoneContents = {}, phone = createFakePhone()) {
  const { profile, preferences, wallet, ...records } = contents;
  if (wallet) phone.relay.initialWallet = wallet;

  const runtime = await openRuntime(phone);
  await updateProfile(runtime.store, { onboarded: true, goals: ['Sleep better'], ...profile });
  await updatePreferences(runtime.store, { hasAiConsent: true, ...preferences });
  await saveDiaryRecords(runtime.store, buildDiary(records));
  phone.keyValueStorage.readKeys = [];
  return { ...runtime, phone };
}

/** The phone of `openDiary`, for a test that launches the app on it. */
export async function createOnboardedPhone(contents?: PhoneContents) {
  return (await openDiary(contents)).phone;
}
