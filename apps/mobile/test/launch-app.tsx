import type { DiaryRecords, Profile } from '@sotto/shared';
import { act, renderRouter, screen, waitFor } from 'expo-router/testing-library';

import { openRuntime } from '@/runtime';
import { ServicesContext } from '@/services';
import { saveDiaryRecords } from '@/storage/diary-records';
import { updatePreferences, updateProfile, type Preferences } from '@/storage/settings';
import { createFakePhone, type FakePhone } from './fake-phone';
import { KillSwitch } from './kill-switch';

/** A Monday. Tests start at 21:00 on this day unless they set another time. */
export const TODAY = '2027-01-11';

beforeEach(() => {
  jest.useFakeTimers({ now: new Date(`${TODAY}T21:00:00`) });
});

interface PhoneContents extends Partial<DiaryRecords> {
  profile?: Partial<Profile>;
  preferences?: Partial<Preferences>;
  wallet?: { credits: number; trialDaysLeft: number };
}

/** A phone whose user has finished onboarding and agreed to AI. */
export async function createOnboardedPhone(contents: PhoneContents = {}): Promise<FakePhone> {
  const { profile, preferences, wallet, ...records } = contents;
  const phone = createFakePhone();
  if (wallet) phone.relay.initialWallet = wallet;

  const { store } = await openRuntime(phone);
  await updateProfile(store, { onboarded: true, goals: ['Sleep better'], ...profile });
  await updatePreferences(store, { hasAiConsent: true, ...preferences });
  await saveDiaryRecords(store, {
    entries: [],
    sessions: [],
    reviews: [],
    askMessages: [],
    ...records,
  });
  phone.keyValueStorage.readKeys = [];
  return phone;
}

/** Renders the real routes on `phone`, and waits for the first screen. */
export async function launchApp(phone: FakePhone, initialUrl = '/') {
  const killSwitch = new KillSwitch();
  const services = killSwitch.guardServices(phone);
  const { unmount } = renderRouter('./app', {
    initialUrl,
    wrapper: ({ children }) => <ServicesContext value={services}>{children}</ServicesContext>,
  });
  await waitFor(() => expect(screen.queryAllByRole('button')).not.toHaveLength(0));
  await advanceTime(100);

  return {
    killSwitch,
    /** Kills the app without warning and launches it again. */
    relaunch() {
      killSwitch.kill();
      unmount();
      return launchApp(phone);
    },
  };
}

/** Launches the app on an onboarded phone with these contents, and returns the phone. */
export async function launchOnboardedApp(contents: PhoneContents = {}, initialUrl = '/') {
  const phone = await createOnboardedPhone(contents);
  await launchApp(phone, initialUrl);
  return phone;
}

export async function advanceTime(durationMs: number) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}
