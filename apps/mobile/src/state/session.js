import { createPersistedStore } from './persistedStores';

export const useSessionStore = createPersistedStore('session', {
  user: null,
  hasSkippedSignIn: false,
});

/** Returns the signed-in user, or null. */
export const useUser = () => useSessionStore((state) => state.user);

export const useIsSignedIn = () => useSessionStore((state) => state.user !== null);

export const setUser = (user) => useSessionStore.setState({ user });

/** Ignores a response that arrives after its `user` has signed out. */
export function updateUser(user) {
  if (useSessionStore.getState().user?.id === user.id) {
    setUser(user);
  }
}

export const skipSignIn = () => useSessionStore.setState({ hasSkippedSignIn: true });
