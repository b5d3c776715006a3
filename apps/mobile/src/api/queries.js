/**
 * The hooks that every resource module is built from. A query's key is its URL: the path's
 * segments, then its parameters. Invalidating a path therefore also invalidates those below it.
 *
 * @typedef {import('./schema').components['schemas']} Schemas
 */
/**
 * @template Data
 * @typedef {import('@tanstack/react-query').UseQueryResult<Data>} Query
 */
/**
 * @template Body, [Data=void]
 * @typedef {import('@tanstack/react-query').UseMutationResult<Data, Error, Body>} Mutation
 */
import { hashKey, useInfiniteQuery, useMutation, useQuery } from '@tanstack/react-query';

import { client } from './client';
import { queryClient } from './queryClient';
import { findOfflineCopy } from '../state/offlineCopies';

/** Live screens also poll, because an event can be lost while the socket stays connected. */
export const LIVE_REFETCH_INTERVAL_MS = 30_000;

const splitPath = (path) => path.split('/').slice(1);

export const createQueryKey = (path, params = {}) => [...splitPath(path), params];

const flattenPages = (data) => data.pages.flatMap((page) => page.items);

const findCopy = (path, params) => findOfflineCopy(hashKey(createQueryKey(path, params)));

/** Returns the offline copy of one item of a paged list, in the shape of `findOfflineCopy`. */
export function findOfflineItem(path, params, predicate) {
  const listCopy = findCopy(path, params);
  const item = listCopy && flattenPages(listCopy.data).find(predicate);
  return item && { data: item, updatedAt: listCopy.updatedAt };
}

function createQueryOptions(path, { params, isStoredOffline, findFallbackCopy, ...options }) {
  const findInitialCopy = () => findCopy(path, params) ?? findFallbackCopy?.();
  return {
    queryKey: createQueryKey(path, params),
    ...(isStoredOffline && {
      meta: { isStoredOffline },
      initialData: () => findInitialCopy()?.data,
      initialDataUpdatedAt: () => findInitialCopy()?.updatedAt,
    }),
    ...options,
  };
}

/** Takes TanStack Query's options, and `params`, `isStoredOffline` and `findFallbackCopy`. */
export function useApiQuery(path, options = {}) {
  return useQuery({
    ...createQueryOptions(path, options),
    queryFn: () => client.get(path, { params: options.params }),
  });
}

/** Like `useApiQuery` for a list that pages by cursor. `data` is the items loaded so far. */
export function usePagedQuery(path, options = {}) {
  return useInfiniteQuery({
    ...createQueryOptions(path, options),
    queryFn: ({ pageParam }) =>
      client.get(path, { params: { ...options.params, cursor: pageParam } }),
    initialPageParam: null,
    getNextPageParam: (page) => page.nextCursor,
    select: flattenPages,
  });
}

/** Refetches the matching queries, including one whose first request may predate the change. */
export async function invalidateQueries(filters) {
  await queryClient.cancelQueries(filters);
  await queryClient.invalidateQueries(filters);
}

export function invalidatePaths(paths) {
  return Promise.all(paths.map((path) => invalidateQueries({ queryKey: splitPath(path) })));
}

/** Refetches `stalePaths` after a failure too, since a refusal often means that they changed. */
export function useApiMutation(mutationFn, stalePaths = [], options = {}) {
  return useMutation({
    mutationFn,
    onSettled: () => {
      invalidatePaths(stalePaths);
    },
    ...options,
  });
}
