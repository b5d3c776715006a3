/** @import { Query, Schemas } from './queries' */
import { usePagedQuery } from './queries';

/** @returns {Query<Schemas['VoucherRead'][]>} */
export function useVouchersQuery(storeId, { isActive }) {
  const params = { isActive, limit: 100 };
  return usePagedQuery(`/me/stores/${storeId}/vouchers`, { params, isStoredOffline: true });
}
