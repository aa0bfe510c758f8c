import { act, renderRouter, screen, waitFor } from 'expo-router/testing-library';

import { ServicesContext } from '@/services';
import { installFakeClock } from './clock';
import type { FakePhone } from './fake-phone';
import { KillSwitch } from './kill-switch';
import { createOnboardedPhone, type PhoneContents } from './open-diary';

beforeEach(installFakeClock);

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

export async function launchOfflineApp(contents: PhoneContents = {}, initialUrl = '/') {
  const phone = await createOnboardedPhone(contents);
  phone.network.setOnline(false);
  await launchApp(phone, initialUrl);
  return phone;
}

/** The default is long enough for the queries and renders that an action starts. */
export async function advanceTime(durationMs = 50) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}
