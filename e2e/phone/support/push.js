import { createFakePushService } from '@tamnat/dev/standIns/pushService';
import { queryClient } from '@tamnat/mobile/src/api/queryClient';
import { isSocketConnected } from '@tamnat/mobile/src/realtime/socket';
import { waitFor } from '@testing-library/react-native';

import { launchApp } from './app';

export const waitForQueries = () => waitFor(() => expect(queryClient.isFetching()).toBe(0));

/** Waits until the app receives events, and has finished the refetch that follows a connection. */
export async function waitForSocket() {
  await waitFor(() => expect(isSocketConnected()).toBe(true));
  await waitForQueries();
}

/** Launches the app with `createFakePushService(push)`, and returns the adapters. */
export async function launchWithPush({ push = { status: 'granted' }, ...options }) {
  const adapters = launchApp({
    ...options,
    adapters: { pushService: createFakePushService(push) },
  });
  await waitForSocket();
  return adapters;
}

/** Returns the first system notification, once there is one. */
export async function waitForAlert(pushService) {
  await waitFor(() => expect(pushService.displayedAlerts).not.toEqual([]));
  return pushService.displayedAlerts[0];
}
