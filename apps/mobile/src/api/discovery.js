/** @import { Query, Schemas } from './queries' */
import { keepPreviousData } from '@tanstack/react-query';

import { useApiQuery, usePagedQuery } from './queries';
import { useOrigin } from '../state/origin';

/** @returns {Query<Schemas['BranchCard'][]>} */
export function useBranchSearchQuery({ category, query }) {
  return usePagedQuery('/discovery/branches', { params: { ...useOrigin(), category, query } });
}

/** @returns {Query<Schemas['Shop']>} */
export function useShopQuery(storeId) {
  return useApiQuery(`/discovery/stores/${storeId}`, {
    params: useOrigin(),
    // A position that arrives while the shop is open must not replace it with a skeleton.
    placeholderData: (shop) => (shop?.store.id === storeId ? shop : undefined),
  });
}

/** @returns {Query<Schemas['BranchComparison'][]>} */
export function useComparisonQuery(branchIds) {
  return useApiQuery('/discovery/comparison', { params: { ...useOrigin(), branchIds } });
}

/** @returns {Query<Schemas['BranchCard'][]>} */
export const useFavouriteCardsQuery = () =>
  useApiQuery('/discovery/favourites', { params: useOrigin() });

/** @returns {Query<Schemas['Area'][]>} */
export function useAreaSearchQuery(query) {
  return useApiQuery('/discovery/areas', { params: { query }, placeholderData: keepPreviousData });
}

/** @returns {Query<Schemas['Area']>} */
export function useNearestAreaQuery(position) {
  return useApiQuery('/discovery/areas/nearest', { params: position, enabled: position !== null });
}
