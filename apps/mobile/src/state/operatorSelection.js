import { createPersistedStore } from './persistedStores';

export const useOperatorSelectionStore = createPersistedStore('operatorSelection', {
  isOperatorMode: false,
  storeId: null,
  branchId: null,
});

/** A null `branchId` selects the store's first branch. */
export function selectWorkplace({ storeId, branchId = null }) {
  useOperatorSelectionStore.setState({ storeId, branchId });
}

export function setOperatorMode(isOperatorMode) {
  useOperatorSelectionStore.setState({ isOperatorMode });
}
