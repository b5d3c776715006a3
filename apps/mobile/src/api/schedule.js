/** @import { Mutation, Query, Schemas } from './queries' */
import { listBranchBookingPaths } from './bookings';
import { client } from './client';
import { LIVE_REFETCH_INTERVAL_MS, useApiMutation, useApiQuery, usePagedQuery } from './queries';

/** @returns {Query<Schemas['ScheduleRead']>} */
export function useScheduleQuery(branchId, date) {
  return useApiQuery(`/branches/${branchId}/schedule`, {
    params: { date },
    // Hours and time off change the schedule whenever they change the free slots.
    meta: { availability: { branchId, date } },
    refetchInterval: LIVE_REFETCH_INTERVAL_MS,
  });
}

/** @returns {Query<Schemas['BookingEntry'][]>} */
export function useConflictsQuery(branchId) {
  return usePagedQuery(`/branches/${branchId}/conflicts`, { meta: { availability: { branchId } } });
}

/**
 * Unlike `useBookingQuery`, it stores no copy of a customer's booking on the operator's phone.
 * @returns {Query<Schemas['BookingRead']>}
 */
export function useOperatorBookingQuery(bookingId) {
  return useApiQuery(`/bookings/${bookingId}`, { refetchInterval: LIVE_REFETCH_INTERVAL_MS });
}

/** @returns {Mutation<Schemas['OperatorBookingCreate'], Schemas['BookingRead']>} */
export function useCreateOperatorBookingMutation(branchId) {
  return useApiMutation(
    (body) => client.post(`/branches/${branchId}/bookings`, body),
    listBranchBookingPaths(branchId),
  );
}
