import type { Weekday } from '@sotto/shared';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { i18n } from '@/i18n';
import type { Reminders } from '@/services';

const CHANNEL_ID = 'reminders';

/** Creates Android's channel, or renames it in the current language. */
async function saveChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: i18n.t('reminders.notification.channelName'),
    importance: Notifications.AndroidImportance.DEFAULT,
  });
}

// On Android 13, `granted` ignores whether the app's notifications are enabled. `status` does not.
function isGranted({ status }: Notifications.NotificationPermissionsStatus): boolean {
  return status === Notifications.PermissionStatus.GRANTED;
}

async function hasPermission(): Promise<boolean> {
  return isGranted(await Notifications.getPermissionsAsync());
}

async function requestPermission(): Promise<boolean> {
  if (await hasPermission()) return true;
  // Android 13 shows no permission dialog until a channel exists.
  await saveChannel();
  const request = { ios: { allowAlert: true, allowSound: true } };
  return isGranted(await Notifications.requestPermissionsAsync(request));
}

async function replaceNotifications(time: string, weekdays: Weekday[]): Promise<void> {
  const [hour, minute] = [Number(time.slice(0, 2)), Number(time.slice(3))];
  await saveChannel();
  await Notifications.cancelAllScheduledNotificationsAsync();
  for (const weekday of weekdays) {
    await Notifications.scheduleNotificationAsync({
      identifier: `reminder-${weekday}`,
      content: {
        title: i18n.t('reminders.notification.title'),
        body: i18n.t('reminders.notification.body'),
        sound: true,
      },
      trigger: {
        type: Notifications.SchedulableTriggerInputTypes.WEEKLY,
        channelId: CHANNEL_ID,
        // Expo counts Sunday as 1.
        weekday: weekday + 1,
        hour,
        minute,
      },
    });
  }
}

export function createReminders(): Reminders {
  // Without a handler, a reminder that is due while the app is open is dropped.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      // A sound would end up in a recording.
      shouldPlaySound: false,
      shouldSetBadge: false,
    }),
  });

  // A change takes several native calls. Overlapping changes would leave a mix of both scheduled.
  let lastChange = Promise.resolve();
  function enqueueChange(change: () => Promise<void>): Promise<void> {
    lastChange = lastChange.then(change, change);
    return lastChange;
  }

  return {
    hasPermission,
    requestPermission,
    schedule: (time, weekdays) => enqueueChange(() => replaceNotifications(time, weekdays)),
    cancelAll: () => enqueueChange(() => Notifications.cancelAllScheduledNotificationsAsync()),
    subscribeToTaps(listener) {
      const subscription = Notifications.addNotificationResponseReceivedListener(listener);
      return () => subscription.remove();
    },
  };
}
