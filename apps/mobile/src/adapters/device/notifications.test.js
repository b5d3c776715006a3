import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { localReminders } from './localReminders';
import { pushService } from './pushService';

const ALERT = { title: 'ถึงคิวของคุณแล้ว', body: 'ใบเตย แฮร์สตูดิโอ', data: { kind: 'queue' } };

let scheduledIds;

const buildReminder = (id, time = '2027-01-15T06:00:00Z') => ({ ...ALERT, id, time });

beforeEach(() => {
  jest.clearAllMocks();
  jest.spyOn(Date, 'now').mockReturnValue(Date.parse('2027-01-15T02:00:00Z'));
  scheduledIds = [];
  Notifications.scheduleNotificationAsync.mockImplementation(async ({ identifier }) =>
    scheduledIds.push(identifier),
  );
  Notifications.cancelAllScheduledNotificationsAsync.mockImplementation(
    async () => (scheduledIds = []),
  );
});

describe('pushService', () => {
  test.each([
    ['iOS before the prompt', 'undetermined', { status: 'undetermined', canAskAgain: true }],
    ['Android 13 before the prompt', 'undetermined', { status: 'denied', canAskAgain: true }],
    ['a final refusal', 'denied', { status: 'denied', canAskAgain: false }],
    ['a consent', 'granted', { status: 'granted', canAskAgain: true }],
  ])('reports %s as %s', async (_situation, expectedStatus, nativeResponse) => {
    Notifications.getPermissionsAsync.mockResolvedValue(nativeResponse);

    expect(await pushService.getPermissionStatus()).toBe(expectedStatus);
  });

  test("register returns the user's answer", async () => {
    Notifications.requestPermissionsAsync.mockResolvedValue({
      status: 'denied',
      canAskAgain: true,
    });

    expect(await pushService.register()).toBe('denied');
  });

  test('displayAlert displays at once', async () => {
    await pushService.displayAlert(ALERT);

    expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledWith({
      content: ALERT,
      trigger: { channelId: 'default' },
    });
  });

  test('displayAlert creates the channel on Android, even without register', async () => {
    await pushService.displayAlert(ALERT);

    expect(Notifications.setNotificationChannelAsync).toHaveBeenCalledTimes(
      Platform.select({ android: 1, ios: 0 }),
    );
  });

  test('onAlertPress reports the tap that launched the app, and clears it', () => {
    Notifications.getLastNotificationResponse.mockReturnValue({
      notification: { request: { content: ALERT } },
    });
    const listener = jest.fn();

    pushService.onAlertPress(listener);

    expect(listener.mock.calls).toEqual([[{ kind: 'queue' }]]);
    expect(Notifications.clearLastNotificationResponse).toHaveBeenCalledTimes(1);
  });
});

describe('replaceReminders', () => {
  test('schedules a reminder for its time', async () => {
    await localReminders.replaceReminders([buildReminder('reminder-1')]);

    expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledWith({
      identifier: 'reminder-1',
      content: ALERT,
      trigger: { type: 'date', date: new Date('2027-01-15T06:00:00Z'), channelId: 'default' },
    });
  });

  test('skips a reminder whose time has passed', async () => {
    await localReminders.replaceReminders([
      buildReminder('past', '2027-01-15T01:00:00Z'),
      buildReminder('future'),
    ]);

    expect(scheduledIds).toEqual(['future']);
  });

  test("stays below iOS's limit of 64", async () => {
    await localReminders.replaceReminders(
      Array.from({ length: 70 }, (_, index) => buildReminder(`${index}`)),
    );

    expect(scheduledIds).toHaveLength(60);
  });

  test('leaves only the reminders of the last of two overlapping calls', async () => {
    await Promise.all([
      localReminders.replaceReminders([buildReminder('old-1'), buildReminder('old-2')]),
      localReminders.replaceReminders([buildReminder('new')]),
    ]);

    expect(scheduledIds).toEqual(['new']);
  });
});
