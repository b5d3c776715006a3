import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

const STORAGE_KEY_PREFIX = 'tamnat.';
// A change to a stored shape needs a new version and a `migrate` function.
const STORAGE_VERSION = 1;

/** Creates a store that survives a restart. List it in `userData.js`. */
export function createPersistedStore(name, initialState) {
  return create(
    persist(() => initialState, {
      name: STORAGE_KEY_PREFIX + name,
      version: STORAGE_VERSION,
      storage: createJSONStorage(() => AsyncStorage),
      skipHydration: true,
    }),
  );
}
