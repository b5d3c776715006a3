/** @import { Query, Schemas } from './queries' */
import { useApiQuery } from './queries';

/** @returns {Query<Schemas['OperatedStore'][]>} */
export const useOperatedStoresQuery = () => useApiQuery('/me/operated-stores');

/** @returns {Query<Schemas['StoreSetup']>} */
export const useStoreSetupQuery = (storeId) => useApiQuery(`/stores/${storeId}/setup`);
