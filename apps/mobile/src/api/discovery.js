/** @import { Query, Schemas } from './queries' */
import { keepPreviousData, matchQuery } from '@tanstack/react-query';

import { createQueryKey, useApiQuery, usePagedQuery } from './queries';
import { useOrigin } from '../state/origin';

/** Adds the origin to `params`. While only the origin changes, the previous data stays on screen. */
function useOriginOptions(path, params) {
  const queryKey = createQueryKey(path, params);
  return {
    params: { ...useOrigin(), ...params },
    placeholderData: (previousData, previousQuery) =>
      previousQuery && matchQuery({ queryKey }, previousQuery) ? previousData : undefined,
  };
}

/** @returns {Query<Schemas['BranchCard'][]>} */
export function useBranchSearchQuery({ category, query }) {
  const path = '/discovery/branches';
  return usePagedQuery(path, useOriginOptions(path, { category, query }));
}

/** @returns {Query<Schemas['Shop']>} */
export function useShopQuery(storeId) {
  const path = `/discovery/stores/${storeId}`;
  return useApiQuery(path, useOriginOptions(path));
}

/** @returns {Query<Schemas['BranchComparison'][]>} */
export function useComparisonQuery(branchIds) {
  const path = '/discovery/comparison';
  return useApiQuery(path, useOriginOptions(path, { branchIds }));
}

/** @returns {Query<Schemas['BranchCard'][]>} */
export function useFavouriteCardsQuery() {
  const path = '/discovery/favourites';
  return useApiQuery(path, useOriginOptions(path));
}

/** @returns {Query<Schemas['Area'][]>} */
export function useAreaSearchQuery(query) {
  return useApiQuery('/discovery/areas', { params: { query }, placeholderData: keepPreviousData });
}

/** @returns {Query<Schemas['Area']>} */
export function useNearestAreaQuery(position) {
  return useApiQuery('/discovery/areas/nearest', { params: position, enabled: position !== null });
}
