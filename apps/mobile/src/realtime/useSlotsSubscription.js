import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';

import { emitEvent, subscribeToEvent } from './socket';

/** Receives `slots:update` for `branchId` from when the screen gains focus until another does. */
export function useSlotsSubscription(branchId) {
  useFocusEffect(
    useCallback(() => {
      const subscribeToBranch = () => emitEvent('slots:subscribe', { branchId });
      subscribeToBranch();
      return subscribeToEvent('connect', subscribeToBranch);
    }, [branchId]),
  );
}
