import { createPersistedStore } from './persistedStores';

// Keeps the stored value well below Android's 2 MB limit for one AsyncStorage entry.
const MAX_COPY_COUNT = 60;

/** The latest responses for bookings, wallets and memberships, newest first. */
export const useOfflineCopyStore = createPersistedStore('offlineCopies', { copies: [] });

/** @returns {{ key: string, data: unknown, updatedAt: number } | undefined} */
export function findOfflineCopy(key) {
  return useOfflineCopyStore.getState().copies.find((copy) => copy.key === key);
}

export function saveOfflineCopy(newCopy) {
  useOfflineCopyStore.setState(({ copies }) => ({
    copies: [newCopy, ...copies.filter((copy) => copy.key !== newCopy.key)].slice(
      0,
      MAX_COPY_COUNT,
    ),
  }));
}
