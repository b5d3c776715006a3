import { useEffect, useEffectEvent } from 'react';

import { useLocalReminders } from './useLocalReminders';
import { useOpenSubject } from './useOpenSubject';
import { usePushPermission } from './usePushPermission';
import { useShowAlert } from './useShowAlert';
import { useAdapters } from '../../adapters/context';
import { cacheNotification } from '../../api/notifications';

/** Shows each notification as it arrives, and handles a tap on any system notification. */
export function useNotificationDelivery() {
  const { pushService } = useAdapters();
  const { status } = usePushPermission();
  const showAlert = useShowAlert();
  const handleAlertPress = useEffectEvent(useOpenSubject());

  const handleNotification = useEffectEvent((notification) => {
    const { id, kind, title, body, subject } = notification;
    cacheNotification(notification);
    const isScheduledLocally = kind === 'reminder' && status === 'granted';
    if (!isScheduledLocally) {
      showAlert({ title, body, data: { id, kind, subject } });
    }
  });

  useLocalReminders();
  useEffect(
    () => pushService.onReceive((notification) => handleNotification(notification)),
    [pushService],
  );
  useEffect(() => pushService.onAlertPress((data) => handleAlertPress(data)), [pushService]);
}
