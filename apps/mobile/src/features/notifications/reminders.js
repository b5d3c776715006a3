/** @import { Schemas } from '../../api/queries' */
import { formatShortDate, formatTime } from '../../lib/dates';
import { joinParts } from '../../lib/text';

function buildBookingReminders({ id, store, branch, serviceName, start, reminderTimes }) {
  const startText = `${formatShortDate(start)} ${formatTime(start)} น.`;
  return reminderTimes.map((time) => ({
    id: `${id}/${time}`,
    time,
    title: time === reminderTimes.at(-1) ? 'ใกล้ถึงเวลานัดแล้ว' : 'อย่าลืมนัดของคุณ',
    body: joinParts(store.name, serviceName, startText, branch.name),
    data: { kind: 'reminder', subject: { storeId: store.id, bookingId: id } },
  }));
}

/**
 * Returns the reminders of `bookings`, earliest first, worded like the server's inbox rows.
 *
 * @param {Schemas['BookingRead'][]} bookings
 */
export function buildReminders(bookings) {
  return bookings
    .flatMap(buildBookingReminders)
    .sort((left, right) => Date.parse(left.time) - Date.parse(right.time));
}
