import { createPersistedStore } from './persistedStores';

/** `position` comes from GPS. `area` is a district that the user chose instead. */
export const useOriginStore = createPersistedStore('origin', { position: null, area: null });

export const setPosition = (position) => useOriginStore.setState({ position });

export const setArea = (area) => useOriginStore.setState({ area });

/** Returns the `{ lat, lng }` from which distances are measured; both are undefined without one. */
export function useOrigin() {
  const origin = useOriginStore((state) => state.area ?? state.position);
  return { lat: origin?.lat, lng: origin?.lng };
}
