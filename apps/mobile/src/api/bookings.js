/** @import { Mutation, Query, Schemas } from './queries' */
import { client } from './client';
import {
  LIVE_REFETCH_INTERVAL_MS,
  createQueryKey,
  findOfflineItem,
  useApiMutation,
  useApiQuery,
  usePagedQuery,
} from './queries';
import { queryClient } from './queryClient';

function cacheBooking(booking) {
  queryClient.setQueryData(createQueryKey(`/bookings/${booking.id}`), booking);
}

/** @returns {Query<Schemas['BookingRead'][]>} */
export function useOwnBookingsQuery({ isUpcoming }) {
  return usePagedQuery('/me/bookings', { params: { isUpcoming }, isStoredOffline: true });
}

/** @returns {Query<Schemas['BookingRead']>} */
export function useBookingQuery(bookingId) {
  const findInList = (isUpcoming) =>
    findOfflineItem('/me/bookings', { isUpcoming }, (booking) => booking.id === bookingId);
  return useApiQuery(`/bookings/${bookingId}`, {
    isStoredOffline: true,
    findFallbackCopy: () => findInList(true) ?? findInList(false),
    refetchInterval: LIVE_REFETCH_INTERVAL_MS,
  });
}

/** @returns {Query<Schemas['BookingQuote']>} */
export function useBookingQuoteQuery({ storeId, serviceId, start, voucherCode }) {
  const params = { serviceId, start, voucherCode };
  return useApiQuery(`/me/stores/${storeId}/booking-quote`, { params });
}

/** @returns {Mutation<Schemas['BookingCreate'], Schemas['BookingRead']>} */
export function useCreateBookingMutation(storeId) {
  return useApiMutation(
    (body) => client.post('/bookings', body),
    ['/me/bookings', '/me/store-accounts', `/me/stores/${storeId}/vouchers`, '/discovery'],
    { onSuccess: cacheBooking },
  );
}

/**
 * @param {Schemas['BookingAction']} action Any of `booking.actions` but "review".
 * @returns {Mutation<object | void, Schemas['BookingRead']>}
 */
export function useBookingActionMutation({ id, branchId }, action) {
  return useApiMutation(
    (body) => client.post(`/bookings/${id}/${action.replaceAll('_', '-')}`, body),
    [...listBookingPaths({ bookingId: id, branchId }), '/me/bookings'],
    { onSuccess: cacheBooking },
  );
}

/** @returns {Promise<Schemas['FileRead']>} */
export const createCalendarFile = (bookingId) =>
  client.post(`/bookings/${bookingId}/calendar-file`);

/** Returns the paths of the lists that show a branch's bookings. */
export const listBranchBookingPaths = (branchId) =>
  ['queue', 'schedule', 'conflicts'].map((name) => `/branches/${branchId}/${name}`);

/** Returns the paths of a booking and of the branch's lists that show it. */
export function listBookingPaths({ bookingId, branchId }) {
  return [`/bookings/${bookingId}`, ...listBranchBookingPaths(branchId)];
}
