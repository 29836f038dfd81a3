import * as Notifications from 'expo-notifications';
import { createDeviceReminderScheduler } from '@/services/reminders';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { NONE: 2, DEFAULT: 5 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  getPermissionsAsync: jest.fn(),
  getNotificationChannelAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  cancelAllScheduledNotificationsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
}));

const { DEFAULT, NONE } = Notifications.AndroidImportance;

test.each([
  ['the channel is on', 'granted', { importance: DEFAULT }, true],
  ['the platform has no channels', 'granted', null, true],
  ['the channel is off', 'granted', { importance: NONE }, false],
  ['notifications are disabled', 'denied', { importance: DEFAULT }, false],
])('hasPermission when %s', async (_, status, channel, expectedResult) => {
  Notifications.getPermissionsAsync.mockResolvedValue({ status, granted: true });
  Notifications.getNotificationChannelAsync.mockResolvedValue(channel);

  expect(await createDeviceReminderScheduler().hasPermission()).toBe(expectedResult);
});

test('schedule skips a date that has passed', async () => {
  const futureDate = new Date('2027-01-11T12:00:00Z');

  await createDeviceReminderScheduler().schedule([new Date('2027-01-10T12:00:00Z'), futureDate]);

  const { calls } = Notifications.scheduleNotificationAsync.mock;
  expect(calls.map(([request]) => request.trigger.date)).toEqual([futureDate]);
});
