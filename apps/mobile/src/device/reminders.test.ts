import { Platform } from 'react-native';

import {
  notificationCenter,
  requestPermissionsAsync,
  scheduleNotificationAsync,
  setNotificationChannelAsync,
} from '@test/fakes/expo-notifications';
import { createReminders } from './reminders';

jest.mock('expo-notifications', () => jest.requireActual('@test/fakes/expo-notifications'));

beforeEach(() => {
  jest.clearAllMocks();
  notificationCenter.permission = { status: 'undetermined', granted: false };
  notificationCenter.pendingRequests = [];
});

test('passes Monday to Expo as weekday 2', async () => {
  await createReminders().schedule('21:05', [1]);

  expect(notificationCenter.pendingRequests).toMatchObject([
    { trigger: { type: 'weekly', weekday: 2, hour: 21, minute: 5 } },
  ]);
});

test('makes one request for each weekday, from Sunday as 1 to Saturday as 7', async () => {
  await createReminders().schedule('08:00', [0, 6]);

  expect(notificationCenter.pendingRequests).toMatchObject([
    { trigger: { weekday: 1 } },
    { trigger: { weekday: 7 } },
  ]);
});

test('keeps only the later of two overlapping schedules', async () => {
  const reminders = createReminders();

  await Promise.all([reminders.schedule('08:00', [1, 2, 3]), reminders.schedule('09:00', [5])]);

  expect(notificationCenter.pendingRequests).toMatchObject([{ trigger: { weekday: 6, hour: 9 } }]);
});

test('cancels a schedule that is still in progress', async () => {
  const reminders = createReminders();

  await Promise.all([reminders.schedule('08:00', [1, 2, 3]), reminders.cancelAll()]);

  expect(notificationCenter.pendingRequests).toEqual([]);
});

test('schedules again after a request has failed', async () => {
  const reminders = createReminders();
  scheduleNotificationAsync.mockRejectedValueOnce(new Error('Scheduler failed'));
  await expect(reminders.schedule('08:00', [1])).rejects.toThrow('Scheduler failed');

  await reminders.schedule('08:00', [1]);

  expect(notificationCenter.pendingRequests).toHaveLength(1);
});

test('shows no permission dialog when permission is already granted', async () => {
  notificationCenter.permission = { status: 'granted', granted: true };

  await createReminders().requestPermission();

  expect(requestPermissionsAsync).not.toHaveBeenCalled();
});

describe('on Android', () => {
  let platformOs: jest.ReplaceProperty<string>;
  beforeEach(() => {
    platformOs = jest.replaceProperty(Platform, 'OS', 'android');
  });
  afterEach(() => platformOs.restore());

  test('creates the channel before it requests permission', async () => {
    await createReminders().requestPermission();

    const [channelCallOrder] = setNotificationChannelAsync.mock.invocationCallOrder;
    const [requestCallOrder] = requestPermissionsAsync.mock.invocationCallOrder;
    expect(channelCallOrder).toBeLessThan(requestCallOrder);
  });

  test('schedules on the channel that it created', async () => {
    await createReminders().schedule('21:00', [1]);

    const channelId = setNotificationChannelAsync.mock.lastCall?.[0];
    expect(notificationCenter.pendingRequests).toMatchObject([{ trigger: { channelId } }]);
  });

  test('reports no permission when it is granted but notifications are disabled', async () => {
    notificationCenter.permission = { status: 'denied', granted: true };

    expect(await createReminders().hasPermission()).toBe(false);
  });
});
