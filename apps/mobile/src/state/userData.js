/** Everything that the phone stores about its user, apart from the token. */
import { useDraftStore } from './drafts';
import { useOfflineCopyStore } from './offlineCopies';
import { useOperatorSelectionStore } from './operatorSelection';
import { useOriginStore } from './origin';
import { useOutboxStore } from './outbox';
import { useSessionStore } from './session';

const PERSISTED_STORES = [
  useDraftStore,
  useOfflineCopyStore,
  useOperatorSelectionStore,
  useOriginStore,
  useOutboxStore,
  useSessionStore,
];

export function loadUserData() {
  return Promise.all(PERSISTED_STORES.map((store) => store.persist.rehydrate()));
}

export function clearUserData() {
  return Promise.all(
    PERSISTED_STORES.map((store) => store.setState(store.getInitialState(), true)),
  );
}
