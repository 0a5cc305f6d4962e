import * as Notifications from 'expo-notifications';
import { reminders } from '../../src/device/reminders';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  cancelAllScheduledNotificationsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
}));

const REMINDER = {
  deadlineId: 'd1',
  at: new Date(2027, 0, 10, 9),
  title: 'Essay',
  body: 'Due 17 Jan 2027',
};
const firstCallOf = mock => mock.mock.invocationCallOrder[0];

beforeEach(() => jest.resetAllMocks());

test.each([
  [{ status: 'granted', granted: true, canAskAgain: true }, 'granted'],
  [{ status: 'denied', granted: false, canAskAgain: true }, 'canAsk'],
  [{ status: 'denied', granted: false, canAskAgain: false }, 'blocked'],
])('%j is %s', async (permission, access) => {
  Notifications.getPermissionsAsync.mockResolvedValue(permission);
  expect(await reminders.checkAccess()).toBe(access);
});

test('the channel is made before permission is asked for', async () => {
  await reminders.askForAccess();
  expect(firstCallOf(Notifications.setNotificationChannelAsync)).toBeLessThan(
    firstCallOf(Notifications.requestPermissionsAsync),
  );
});

test('a reminder is a date trigger on that channel', async () => {
  await reminders.replaceAll([REMINDER]);
  expect(Notifications.scheduleNotificationAsync.mock.calls).toMatchObject([
    [{ identifier: 'd1', trigger: { type: 'date', date: REMINDER.at, channelId: 'deadlines' } }],
  ]);
});

test('the old reminders are cancelled first', async () => {
  await reminders.replaceAll([REMINDER]);
  expect(firstCallOf(Notifications.cancelAllScheduledNotificationsAsync)).toBeLessThan(
    firstCallOf(Notifications.scheduleNotificationAsync),
  );
});

test('a failure to schedule is passed on', async () => {
  Notifications.scheduleNotificationAsync.mockRejectedValue(new Error('Failed to schedule'));
  await expect(reminders.replaceAll([REMINDER])).rejects.toThrow('Failed to schedule');
});

test('the tap that launched the app is reported and then cleared', () => {
  const listener = jest.fn();
  Notifications.getLastNotificationResponse.mockReturnValue({
    notification: { request: { identifier: 'd1' } },
  });
  reminders.onTap(listener);
  expect(listener).toHaveBeenCalledWith('d1');
  expect(Notifications.clearLastNotificationResponse).toHaveBeenCalled();
});
