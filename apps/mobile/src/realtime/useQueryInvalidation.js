import { useSocketEvent } from './useSocketEvent';
import { invalidateAvailability } from '../api/availability';
import { listBookingPaths } from '../api/bookings';
import { createQueryKey, invalidatePaths, invalidateQueries } from '../api/queries';

function invalidateStoreAccount(storeId, resources) {
  const paths = ['account', ...resources].map((resource) => `/me/stores/${storeId}/${resource}`);
  invalidatePaths(['/me/store-accounts', ...paths]);
}

/** Refetches what each socket event changed, and everything after a gap in the connection. */
export function useQueryInvalidation(userId) {
  useSocketEvent('connect', () => invalidateQueries({}));
  // If the session was revoked, this request gets a 401, which signs the user out.
  useSocketEvent('refused', () =>
    invalidateQueries({ queryKey: createQueryKey('/me'), exact: true }),
  );

  useSocketEvent('slots:update', invalidateAvailability);
  useSocketEvent('queue:update', (event) => {
    const ownPaths = event.customerId === userId ? ['/me/bookings'] : [];
    invalidatePaths([...listBookingPaths(event), ...ownPaths]);
  });
  useSocketEvent('wallet:update', ({ storeId }) =>
    invalidateStoreAccount(storeId, ['wallet-entries']),
  );
  useSocketEvent('loyalty:update', ({ storeId }) =>
    invalidateStoreAccount(storeId, ['points-entries', 'vouchers']),
  );
  useSocketEvent('topups:update', ({ storeId }) => invalidatePaths([`/stores/${storeId}/topups`]));
  useSocketEvent('team:update', ({ storeId }) =>
    invalidatePaths(['/me/operated-stores', `/stores/${storeId}/team`]),
  );
}
