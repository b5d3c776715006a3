import { createPersistedStore } from './persistedStores';

export const useSessionStore = createPersistedStore('session', {
  user: null,
  hasSkippedSignIn: false,
});

/** Returns the signed-in user, or null. */
export const useUser = () => useSessionStore((state) => state.user);

export const useIsSignedIn = () => useSessionStore((state) => state.user !== null);

export const setUser = (user) => useSessionStore.setState({ user });

export const skipSignIn = () => useSessionStore.setState({ hasSkippedSignIn: true });
