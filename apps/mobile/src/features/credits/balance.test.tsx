import { MS_PER_DAY } from '@sotto/shared';
import { screen } from 'expo-router/testing-library';

import { launchApp, launchOfflineApp, launchOnboardedApp } from '@test/launch-app';
import { createOnboardedPhone } from '@test/open-diary';
import { setAppState, setOnline } from '@test/system-events';
import { pressControl } from '@test/user-actions';

const ENDED_TRIAL = { wallet: { credits: 2, trialDaysLeft: 0 } };

describe('the trial notice', () => {
  const NOTICE_PATTERN = /typing stays free/;

  test.each([3, 1])('is on the diary with %i days left', async (trialDaysLeft) => {
    await launchOnboardedApp({ wallet: { credits: 0, trialDaysLeft } });

    expect(screen.getByText(NOTICE_PATTERN)).toBeOnTheScreen();
  });

  test.each([4, 0])('is absent with %i days left', async (trialDaysLeft) => {
    await launchOnboardedApp({ wallet: { credits: 0, trialDaysLeft } });

    expect(screen.queryByText(NOTICE_PATTERN)).toBeNull();
  });
});

describe('the balance', () => {
  test('registers the install before onboarding has ended', async () => {
    const phone = await launchOnboardedApp({ profile: { onboarded: false } });

    expect(phone.relay.listRequests('POST /v1/install')).toHaveLength(1);
  });

  test('shows the persisted wallet offline, with the days counted from the clock', async () => {
    const phone = await createOnboardedPhone({ wallet: { credits: 7, trialDaysLeft: 9 } });
    const app = await launchApp(phone, '/settings');
    await setOnline(phone, false);
    const currentTime = Date.now();

    await app.relaunch();
    jest.setSystemTime(currentTime + 2 * MS_PER_DAY);
    await setAppState('active');
    await pressControl('Settings', 'tab');

    expect(screen.getByText('7 free days left')).toBeOnTheScreen();
    expect(screen.getByText('7 credits · No subscription')).toBeOnTheScreen();
  });

  test('does not revive an ended trial when the clock is set back', async () => {
    const phone = await launchOnboardedApp(ENDED_TRIAL, '/settings');
    await setOnline(phone, false);

    jest.setSystemTime(Date.now() - 5 * MS_PER_DAY);
    await setAppState('active');

    expect(screen.getByText('2 credits')).toBeOnTheScreen();
  });

  test('is unknown on an offline first launch, and appears on reconnect', async () => {
    const phone = await launchOfflineApp({}, '/settings');
    expect(screen.getByText('It shows once you’re online')).toBeOnTheScreen();

    await setOnline(phone, true);

    expect(await screen.findByText('14 free days left')).toBeOnTheScreen();
  });

  test('is refreshed on foreground', async () => {
    const phone = await launchOnboardedApp(ENDED_TRIAL, '/settings');
    phone.relay.wallet.credits = 30;

    await setAppState('active');

    expect(await screen.findByText('30 credits')).toBeOnTheScreen();
  });
});
