/**
 * @import { Mutation, Query, Schemas } from './queries'
 *
 * @typedef {object} SlotSource The parameters of a search for free slots.
 * @property {string} branchId
 * @property {string} [serviceId] For a new booking.
 * @property {string} [bookingId] For a booking that is being moved.
 * @property {string} [staffId] Absent for any staff member.
 * @property {boolean} [isOperator] Operators need no 30-minute notice.
 */
import { client } from './client';
import {
  LIVE_REFETCH_INTERVAL_MS,
  invalidateQueries,
  useApiMutation,
  useApiQuery,
} from './queries';

function useAvailabilityQuery(source, resource, { date, enabled } = {}) {
  const { branchId, serviceId, bookingId, staffId, isOperator } = source;
  const subjectPath = bookingId ? `/bookings/${bookingId}` : `/branches/${branchId}`;
  const scope = isOperator ? 'operator-availability' : 'availability';
  return useApiQuery(`${subjectPath}/${scope}/${resource}`, {
    enabled,
    params: { serviceId, staffId, date },
    meta: { availability: { branchId, date } },
    refetchInterval: LIVE_REFETCH_INTERVAL_MS,
  });
}

/** @type {(source: SlotSource) => Query<Schemas['DayAvailability'][]>} */
export const useDaysQuery = (source) => useAvailabilityQuery(source, 'days');

/** @type {(source: SlotSource, date?: string) => Query<Schemas['SlotsRead']>} */
export const useSlotsQuery = (source, date) =>
  useAvailabilityQuery(source, 'slots', { date, enabled: date !== undefined });

/** Refetches a branch's strips, and its grids for `date`, or for every date without one. */
export function invalidateAvailability({ branchId, date }) {
  return invalidateQueries({
    predicate: ({ meta }) =>
      meta?.availability?.branchId === branchId &&
      (!date || !meta.availability.date || meta.availability.date === date),
  });
}

/** @returns {Query<Schemas['WaitlistEntryRead'][]>} */
export const useWaitlistQuery = () => useApiQuery('/me/waitlist');

/** @returns {Mutation<Schemas['WaitlistEntryCreate']>} */
export function useJoinWaitlistMutation() {
  return useApiMutation((body) => client.post('/me/waitlist', body), ['/me/waitlist']);
}

/** @returns {Mutation<string>} */
export function useLeaveWaitlistMutation() {
  return useApiMutation((entryId) => client.delete(`/me/waitlist/${entryId}`), ['/me/waitlist']);
}
