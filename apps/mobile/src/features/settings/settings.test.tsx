import type { ReminderSetting } from '@sotto/shared';
import { router } from 'expo-router';
import { act, screen } from 'expo-router/testing-library';

import { createReminders } from '@/device/reminders';
import { RecordStore } from '@/storage/record-store';
import { readPreferences } from '@/storage/settings';
import { buildEntry } from '@test/builders';
import { TODAY } from '@test/clock';
import { createFakePhone } from '@test/fake-phone';
import { notificationCenter } from '@test/fakes/expo-notifications';
import { advanceTime, launchApp, launchOnboardedApp } from '@test/launch-app';
import { createOnboardedPhone } from '@test/open-diary';
import { setAppState } from '@test/system-events';
import { enterText, openPath, pressControl } from '@test/user-actions';

jest.mock('expo-notifications', () => jest.requireActual('@test/fakes/expo-notifications'));

const WEEKDAY_REMINDER: ReminderSetting = {
  enabled: true,
  time: '21:00',
  weekdays: [1, 2, 3, 4, 5],
};

async function launchWithReminder(initialUrl: string, changes: Partial<ReminderSetting> = {}) {
  const reminder = { ...WEEKDAY_REMINDER, ...changes };
  const phone = await createOnboardedPhone({ preferences: { reminder } });
  phone.reminders.isPermitted = true;
  await launchApp(phone, initialUrl);
  return phone;
}

async function refuseReminderPermission() {
  const phone = await launchOnboardedApp({}, '/settings/reminders');
  phone.reminders.grantsPermission = false;
  await pressControl('Remind me', 'switch');
  return phone;
}

describe('Settings', () => {
  test('shows the current focus', async () => {
    await launchOnboardedApp({ profile: { skill: 'courage', goals: ['A', 'B'] } }, '/settings');

    expect(screen.getByRole('button', { name: 'Skill, Courage' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Goals, 2 goals' })).toBeOnTheScreen();
  });

  test('saves the withdrawal of AI consent', async () => {
    const phone = await launchOnboardedApp({}, '/settings');
    await pressControl('AI consent, On');

    await pressControl('Share with OpenAI', 'switch');

    const store = await RecordStore.open(phone.keyValueStorage);
    expect(await readPreferences(store)).toMatchObject({ hasAiConsent: false });
  });

  test('names the provider on the privacy page before onboarding', async () => {
    await launchApp(createFakePhone(), '/privacy');

    expect(screen.getByText('Sent to OpenAI')).toBeOnTheScreen();
  });
});

describe('reminders', () => {
  test('acceptance check 10: a reminder for Mondays at 21:00 holds no diary content', async () => {
    const phone = await createOnboardedPhone({
      entries: [buildEntry(TODAY, 'Walked by the river.')],
      preferences: { reminder: { enabled: false, time: '08:00', weekdays: [] } },
    });
    await launchApp(Object.assign(phone, { reminders: createReminders() }), '/settings/reminders');

    await pressControl('Remind me', 'switch');
    await pressControl('Time, 08:00');
    await enterText('Time', '21:00');
    await pressControl('Monday', 'checkbox');

    expect(notificationCenter.pendingRequests).toEqual([
      {
        identifier: expect.any(String),
        trigger: expect.objectContaining({ type: 'weekly', weekday: 2, hour: 21, minute: 0 }),
        content: {
          title: 'How was your day?',
          body: 'Say it out loud. One sentence is enough.',
          sound: true,
        },
      },
    ]);
  });

  test.each<[ReminderSetting['weekdays'], string]>([
    [[1, 2, 3, 4, 5], 'Mon–Fri, 21:00'],
    [[0, 3], 'Wed, Sun, 21:00'],
    [[0, 1, 2, 3, 4, 5, 6], 'Every day, 21:00'],
    [[], 'No days chosen'],
  ])('summarises weekdays %j as "%s"', async (weekdays, expectedSummary) => {
    await launchWithReminder('/settings', { weekdays });

    expect(screen.getByText(expectedSummary)).toBeOnTheScreen();
  });

  test('cancels the reminders when they are turned off', async () => {
    const phone = await launchWithReminder('/settings/reminders');

    await pressControl('Remind me', 'switch');

    expect(phone.reminders.scheduled).toBeNull();
  });

  test('unschedules a weekday that is deselected', async () => {
    const phone = await launchWithReminder('/settings/reminders');

    await pressControl('Wednesday', 'checkbox');

    expect(phone.reminders.scheduled?.weekdays).toEqual([1, 2, 4, 5]);
  });

  test('links to the system settings when permission is refused', async () => {
    const phone = await refuseReminderPermission();

    await pressControl('Open settings');

    expect(phone.system.settingsOpenCount).toBe(1);
  });

  test('starts the reminders once permission is granted in the system settings', async () => {
    const phone = await refuseReminderPermission();

    phone.reminders.isPermitted = true;
    await setAppState('active');

    expect(phone.reminders.scheduled?.time).toBe('21:00');
    expect(screen.queryByText('Notifications are off')).not.toBeOnTheScreen();
  });

  test('shows in Settings that permission has been withdrawn', async () => {
    const phone = await launchWithReminder('/settings');

    phone.reminders.isPermitted = false;
    await setAppState('active');

    expect(screen.getByText('Notifications off')).toBeOnTheScreen();
  });

  test('schedules again on foreground, to follow the time zone', async () => {
    const phone = await launchWithReminder('/settings');
    phone.reminders.scheduleCount = 0;

    await setAppState('active');

    expect(phone.reminders.scheduleCount).toBe(1);
  });

  test('schedules again when the language changes', async () => {
    const phone = await launchWithReminder('/settings/language');
    phone.reminders.scheduleCount = 0;

    await pressControl('Deutsch', 'radio');

    expect(phone.reminders.scheduleCount).toBe(1);
  });

  test('tells the user when scheduling fails', async () => {
    const phone = await launchWithReminder('/settings/reminders');
    jest.spyOn(phone.reminders, 'schedule').mockRejectedValue(new Error('Scheduler failed'));

    await pressControl('Sunday', 'checkbox');

    expect(screen.getByText(/Your reminders couldn’t be updated/)).toBeOnTheScreen();
  });

  test.each([[[]], [['/settings/ai']], [['/settings/ai', '/privacy']]])(
    'opens the Diary when a reminder is tapped with %j over the Settings tab',
    async (paths: string[]) => {
      const phone = await launchWithReminder('/settings');
      for (const path of paths) {
        await openPath(path);
      }

      act(() => phone.reminders.tapReminder());
      await advanceTime(100);

      expect(screen.getByRole('tab', { name: 'Diary' })).toBeSelected();
      expect(router.canDismiss()).toBe(false);
    },
  );
});
