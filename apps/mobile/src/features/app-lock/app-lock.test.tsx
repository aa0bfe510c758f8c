import { act, screen } from 'expo-router/testing-library';
import { BackHandler, Keyboard } from 'react-native';

import { presentToast } from '@/components';
import type { FakePhone } from '@test/fake-phone';
import { advanceTime, launchApp, launchOnboardedApp } from '@test/launch-app';
import { createOnboardedPhone } from '@test/open-diary';
import { pressHardwareBack, setAppState } from '@test/system-events';
import { pressControl } from '@test/user-actions';

const LOCK_ENABLED = { preferences: { isAppLockEnabled: true } };

const queryDiaryTab = () => screen.queryByRole('tab', { name: 'Diary' });

async function answerPrompt(phone: FakePhone, isAuthenticated: boolean) {
  act(() => phone.authenticator.answerPrompt(isAuthenticated));
  await advanceTime();
}

async function launchAndUnlock(initialUrl = '/') {
  const phone = await launchOnboardedApp(LOCK_ENABLED, initialUrl);
  await answerPrompt(phone, true);
  return phone;
}

async function leaveAndReturn() {
  await setAppState('background');
  await setAppState('active');
}

describe('the setting', () => {
  test.each([true, false])(
    'is %s after an authentication that returns the same',
    async (result) => {
      const phone = await launchOnboardedApp({}, '/settings/app-lock');
      await pressControl('Lock Sotto', 'switch');

      await answerPrompt(phone, result);

      expect(screen.getByRole('switch', { name: 'Lock Sotto', checked: result })).toBeOnTheScreen();
    },
  );

  test('explains that a phone without a passcode cannot lock', async () => {
    const phone = await createOnboardedPhone();
    phone.authenticator.isPasscodeSet = false;

    await launchApp(phone, '/settings/app-lock');

    expect(screen.getByText('This phone has no passcode')).toBeOnTheScreen();
  });

  test('stops locking once it is turned off', async () => {
    await launchAndUnlock('/settings/app-lock');
    await pressControl('Lock Sotto', 'switch');

    await leaveAndReturn();

    expect(screen.queryByText('Your diary is locked')).not.toBeOnTheScreen();
  });
});

describe('locking', () => {
  test('hides the diary at launch', async () => {
    await launchOnboardedApp(LOCK_ENABLED);

    expect(queryDiaryTab()).not.toBeOnTheScreen();
  });

  test('hides a toast behind the lock', async () => {
    await launchOnboardedApp(LOCK_ENABLED);

    act(() => presentToast('Entry saved'));

    expect(screen.getByText('Entry saved', { includeHiddenElements: true })).toBeOnTheScreen();
    expect(screen.queryByText('Entry saved')).not.toBeOnTheScreen();
  });

  test('shows the diary after authentication', async () => {
    await launchAndUnlock();

    expect(queryDiaryTab()).toBeOnTheScreen();
  });

  test('locks and prompts again after the app was left', async () => {
    const phone = await launchAndUnlock();

    await leaveAndReturn();

    expect(queryDiaryTab()).not.toBeOnTheScreen();
    expect(phone.authenticator.promptCount).toBe(2);
  });

  test('stays locked without another prompt when the prompt is cancelled', async () => {
    const phone = await launchOnboardedApp(LOCK_ENABLED);

    await setAppState('background');
    await answerPrompt(phone, false);
    await setAppState('active');

    expect(queryDiaryTab()).not.toBeOnTheScreen();
    expect(phone.authenticator.promptCount).toBe(1);
  });

  test('does not lock again when the prompt itself sends the app to the background', async () => {
    const phone = await launchOnboardedApp(LOCK_ENABLED);

    await setAppState('background');
    await answerPrompt(phone, true);
    await setAppState('active');

    expect(queryDiaryTab()).toBeOnTheScreen();
    expect(phone.authenticator.promptCount).toBe(1);
  });

  test('unlocks from the button after the prompt has thrown', async () => {
    const phone = await createOnboardedPhone(LOCK_ENABLED);
    jest.spyOn(phone.authenticator, 'authenticate').mockRejectedValueOnce(new Error('No activity'));
    await launchApp(phone);

    await pressControl('Unlock');
    await answerPrompt(phone, true);

    expect(queryDiaryTab()).toBeOnTheScreen();
  });

  test('opens when the phone no longer has a passcode', async () => {
    const phone = await createOnboardedPhone(LOCK_ENABLED);
    phone.authenticator.isPasscodeSet = false;

    await launchApp(phone);

    expect(queryDiaryTab()).toBeOnTheScreen();
  });

  test('dismisses the keyboard', async () => {
    await launchAndUnlock();
    const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss').mockClear();

    await setAppState('background');

    expect(dismissKeyboard).toHaveBeenCalled();
  });
});

describe('an open sheet', () => {
  async function lockOverSheet() {
    const phone = await launchAndUnlock('/help');
    await pressControl(/^Country/);
    await leaveAndReturn();
    return phone;
  }

  test('is hidden from the screen reader while the app is locked', async () => {
    await lockOverSheet();

    expect(screen.queryByRole('radio', { name: 'Japan' })).not.toBeOnTheScreen();
  });

  test('is still open after unlocking, even if Back was pressed on the lock screen', async () => {
    jest.spyOn(BackHandler, 'exitApp').mockReturnValue();
    const phone = await lockOverSheet();

    await pressHardwareBack();
    await answerPrompt(phone, true);

    expect(screen.getByRole('radio', { name: 'Japan' })).toBeOnTheScreen();
  });
});

describe('the app switcher', () => {
  test('covers the diary while the app is inactive', async () => {
    await launchAndUnlock();

    await setAppState('inactive');

    expect(queryDiaryTab()).not.toBeOnTheScreen();
  });

  test('asks for no authentication after a system sheet that made the app inactive', async () => {
    await launchAndUnlock();

    await setAppState('inactive');
    await setAppState('active');

    expect(queryDiaryTab()).toBeOnTheScreen();
  });

  test.each([true, false])('sets the preview to hidden: %s, as the lock is', async (isEnabled) => {
    const phone = await createOnboardedPhone({ preferences: { isAppLockEnabled: isEnabled } });
    phone.authenticator.isPreviewHidden = !isEnabled;

    await launchApp(phone);

    expect(phone.authenticator.isPreviewHidden).toBe(isEnabled);
  });
});
