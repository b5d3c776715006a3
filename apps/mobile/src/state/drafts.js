import { createPersistedStore } from './persistedStores';

export const useDraftStore = createPersistedStore('drafts', {});

/** Like `useState`, but the value survives a restart. Setting undefined discards it. */
export function useDraft(draftKey, defaultValue) {
  const value = useDraftStore((drafts) => drafts[draftKey]);
  const setValue = (newValue) => useDraftStore.setState({ [draftKey]: newValue });
  return [value ?? defaultValue, setValue];
}
