import NetInfo from '@react-native-community/netinfo';
import { QueryClient, focusManager, onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';

import { isTransientError } from '../lib/errors';
import { saveOfflineCopy } from '../state/offlineCopies';

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: { retry: (failureCount, error) => failureCount < 1 && isTransientError(error) },
    // By default an offline mutation waits, and would book or pay long after the tap.
    mutations: { networkMode: 'always', gcTime: 0 },
  },
});

function keepFirstPage(data) {
  return data.pages ? { pages: data.pages.slice(0, 1), pageParams: [null] } : data;
}

queryClient.getQueryCache().subscribe(({ query, action }) => {
  if (action?.type === 'success' && query.meta?.isStoredOffline) {
    const { data, dataUpdatedAt } = query.state;
    saveOfflineCopy({ key: query.queryHash, data: keepFirstPage(data), updatedAt: dataUpdatedAt });
  }
});

/** Makes queries refetch when the network or the app comes back. Returns a cleanup function. */
export function subscribeToDeviceState() {
  const unsubscribeFromNetwork = NetInfo.addEventListener(({ isConnected }) =>
    onlineManager.setOnline(isConnected !== false),
  );
  const appStateSubscription = AppState.addEventListener('change', (appState) =>
    focusManager.setFocused(appState === 'active'),
  );
  return () => {
    unsubscribeFromNetwork();
    appStateSubscription.remove();
  };
}
