import * as Notifications from 'expo-notifications';

import { scheduleNotification } from './pushService';

// iOS keeps at most 64 pending notifications.
const MAX_REMINDER_COUNT = 60;

let latestReplacement = Promise.resolve();

async function scheduleReminders(reminders) {
  await Notifications.cancelAllScheduledNotificationsAsync();
  // iOS rejects a date in the past, which an offline copy of a booking may hold.
  const futureReminders = reminders.filter(({ time }) => Date.parse(time) > Date.now());
  for (const { id, time, ...content } of futureReminders.slice(0, MAX_REMINDER_COUNT)) {
    await scheduleNotification({
      identifier: id,
      content,
      trigger: { type: Notifications.SchedulableTriggerInputTypes.DATE, date: new Date(time) },
    });
  }
}

export const localReminders = {
  /** Calls run in sequence, or an earlier one could schedule what a later one has cancelled. */
  replaceReminders(reminders) {
    const runReplacement = () => scheduleReminders(reminders);
    latestReplacement = latestReplacement.then(runReplacement, runReplacement);
    return latestReplacement;
  },
};
