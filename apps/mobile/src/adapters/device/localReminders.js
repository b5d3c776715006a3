import * as Notifications from 'expo-notifications';

import { CHANNEL_ID } from './pushService';

// iOS keeps at most 64 pending notifications.
const MAX_REMINDER_COUNT = 60;

export const localReminders = {
  async replaceReminders(reminders) {
    await Notifications.cancelAllScheduledNotificationsAsync();
    for (const { id, time, ...content } of reminders.slice(0, MAX_REMINDER_COUNT)) {
      await Notifications.scheduleNotificationAsync({
        identifier: id,
        content,
        trigger: {
          type: Notifications.SchedulableTriggerInputTypes.DATE,
          date: new Date(time),
          channelId: CHANNEL_ID,
        },
      });
    }
  },
};
