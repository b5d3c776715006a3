/** Edits a cached `usePagedQuery` list in place, since a refetch requests every loaded page. */
import { client } from './client';
import { createQueryKey } from './queries';
import { queryClient } from './queryClient';

const latestRequestsByPath = new Map();

/** `getNewPages` must be idempotent: it is applied again to a response that was in flight. */
function updatePages(queryKey, getNewPages) {
  const applyUpdate = () =>
    queryClient.setQueryData(
      queryKey,
      (data) => data && { ...data, pages: getNewPages(data.pages) },
    );
  const query = queryClient.getQueryCache().find({ queryKey });
  if (query?.state.fetchStatus === 'fetching') {
    query.promise.then(applyUpdate, applyUpdate);
  }
  applyUpdate();
}

const mapPageItems = (pages, getNewItems) =>
  pages.map((page, pageIndex) => ({ ...page, items: getNewItems(page.items, pageIndex) }));

/** Merges `changes` into each item that satisfies `predicate`. */
export function updateCachedItems(queryKey, predicate, changes) {
  const updateItem = (item) => (predicate(item) ? { ...item, ...changes } : item);
  updatePages(queryKey, (pages) => mapPageItems(pages, (items) => items.map(updateItem)));
}

/** Adds `newItem` to a list in descending order of serial id, unless the list has it. */
export function insertCachedItem(queryKey, newItem) {
  const hasItem = (page) => page.items.some((item) => item.id === newItem.id);
  const insertItem = (items, pageIndex) =>
    pageIndex === 0 ? [newItem, ...items].sort((left, right) => right.id - left.id) : items;
  updatePages(queryKey, (pages) => (pages.some(hasItem) ? pages : mapPageItems(pages, insertItem)));
}

/** Puts `newItems` first, in place of any cached items with the same ids. */
function prependCachedItems(queryKey, newItems) {
  const newIds = new Set(newItems.map((item) => item.id));
  updatePages(queryKey, (pages) =>
    mapPageItems(pages, (items, pageIndex) => [
      ...(pageIndex === 0 ? newItems : []),
      ...items.filter((item) => !newIds.has(item.id)),
    ]),
  );
}

/** For a list in which a changed item moves to the top. A failure leaves the list as it is. */
export async function refetchFirstPage(path) {
  const queryKey = createQueryKey(path);
  if (!queryClient.getQueryState(queryKey)) {
    return;
  }
  const request = client.get(path).catch(() => null);
  latestRequestsByPath.set(path, request);
  const page = await request;
  if (page && latestRequestsByPath.get(path) === request) {
    prependCachedItems(queryKey, page.items);
  }
}
