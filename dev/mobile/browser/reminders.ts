import type { Reminders } from '@/services';

/** The preview delivers no notifications. It grants permission, so that the screens can be tried. */
export const browserReminders: Reminders = {
  hasPermission: async () => true,
  requestPermission: async () => true,
  schedule: async () => undefined,
  cancelAll: async () => undefined,
  subscribeToTaps: () => () => undefined,
};
