// Replaces the package through `jest.mock`. Importing the real one registers for push tokens.
import type { NotificationRequestInput } from 'expo-notifications';

export { PermissionStatus } from 'expo';
export const AndroidImportance = { DEFAULT: 5 };
export const SchedulableTriggerInputTypes = { WEEKLY: 'weekly' };

export const notificationCenter = {
  permission: { status: 'undetermined', granted: false },
  pendingRequests: [] as NotificationRequestInput[],
};

export const setNotificationHandler = jest.fn();
export const setNotificationChannelAsync = jest.fn();
export const addNotificationResponseReceivedListener = jest.fn(() => ({ remove: jest.fn() }));
export const getPermissionsAsync = jest.fn(async () => notificationCenter.permission);

export const requestPermissionsAsync = jest.fn(async () => {
  notificationCenter.permission = { status: 'granted', granted: true };
  return notificationCenter.permission;
});

export const scheduleNotificationAsync = jest.fn(async (request: NotificationRequestInput) => {
  notificationCenter.pendingRequests.push(request);
});

export const cancelAllScheduledNotificationsAsync = jest.fn(async () => {
  notificationCenter.pendingRequests = [];
});
