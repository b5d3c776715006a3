import { createPersistedStore } from './persistedStores';

/** Chat messages that the server has not acknowledged, oldest first. */
export const useOutboxStore = createPersistedStore('outbox', { messages: [] });
