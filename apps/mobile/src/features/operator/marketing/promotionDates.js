/** The API's `endsAt` is an exclusive instant, while an operator chooses inclusive dates. */
import { shiftDate, toDate, toInstant } from '../../../lib/dates';

export function toDateRange({ startsAt, endsAt }) {
  return { firstDate: toDate(startsAt), lastDate: toDate(Date.parse(endsAt) - 1) };
}

export function toInstantRange({ firstDate, lastDate }) {
  return { startsAt: toInstant(firstDate), endsAt: toInstant(shiftDate(lastDate, 1)) };
}

export function getPromotionStatus({ startsAt, endsAt }) {
  if (Date.now() < Date.parse(startsAt)) {
    return 'scheduled';
  }
  return Date.now() < Date.parse(endsAt) ? 'running' : 'ended';
}

export function sortPromotionsByStatus(promotions) {
  return ['running', 'scheduled', 'ended'].flatMap((status) =>
    promotions.filter((promotion) => getPromotionStatus(promotion) === status),
  );
}
