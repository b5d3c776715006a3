/** @import { Query, Schemas } from './queries' */
import { LIVE_REFETCH_INTERVAL_MS, useApiQuery } from './queries';

/** @returns {Query<Schemas['QueueRead']>} */
export function useQueueQuery(branchId) {
  return useApiQuery(`/branches/${branchId}/queue`, { refetchInterval: LIVE_REFETCH_INTERVAL_MS });
}
