import { differenceInMinutes } from 'date-fns/differenceInMinutes';

import { formatDateTime, formatMinutes } from '../../../lib/dates';
import { formatCustomerName, joinParts } from '../../../lib/text';
import { STATUS_PILLS } from '../../booking/statuses';

// Beyond this, an entry was left open by mistake, and its age tells nothing about the customer.
const MAX_DISPLAYED_MINUTES = 12 * 60;

/** The customer's statuses, in the front desk's words. */
export const OPERATOR_STATUS_PILLS = {
  ...STATUS_PILLS,
  waiting: { label: 'รอคิว', tone: 'warning' },
  called: { label: 'เรียกแล้ว', tone: 'success' },
  completed: { label: 'เสร็จสิ้น', tone: 'neutral' },
};

/** Returns the `Pill` props of `entry`: how long it has waited or is late, or else its status. */
export function getEntryPill({ status, start, checkedInAt }, currentTime) {
  const elapsedMinutes = differenceInMinutes(currentTime, checkedInAt ?? start);
  const isDurationDisplayed = elapsedMinutes > 0 && elapsedMinutes <= MAX_DISPLAYED_MINUTES;
  if (isDurationDisplayed && status === 'waiting') {
    return { label: `รอ ${formatMinutes(elapsedMinutes)}`, tone: 'warning' };
  }
  if (isDurationDisplayed && status === 'confirmed') {
    return { label: `สาย ${formatMinutes(elapsedMinutes)}`, tone: 'error' };
  }
  return OPERATOR_STATUS_PILLS[status];
}

/** "คุณมะลิ · ตัดผม · วันนี้ 14:00 น." */
export const describeEntry = ({ customerName, serviceName, start }) =>
  joinParts(formatCustomerName(customerName), serviceName, formatDateTime(start));
