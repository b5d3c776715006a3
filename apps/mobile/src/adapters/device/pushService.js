import * as Notifications from 'expo-notifications';

import { subscribeToEvent } from '../../realtime/socket';

export const CHANNEL_ID = 'default';

// Without a handler, nothing is displayed while the app is in the foreground.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

/** There is no push vendor: notifications arrive over the socket while the app is open. */
export const pushService = {
  async register() {
    // Android 13 shows the permission prompt only once a channel exists.
    await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
      name: 'นัดหมาย คิว และข้อความ',
      importance: Notifications.AndroidImportance.HIGH,
    });
    return (await Notifications.requestPermissionsAsync()).status;
  },

  getPermissionStatus: async () => (await Notifications.getPermissionsAsync()).status,

  onReceive: (listener) => subscribeToEvent('notification:new', listener),

  async displayAlert(content) {
    await Notifications.scheduleNotificationAsync({ content, trigger: { channelId: CHANNEL_ID } });
  },

  onAlertPress(listener) {
    const handleResponse = (response) => {
      Notifications.clearLastNotificationResponse();
      listener(response.notification.request.content.data);
    };
    const launchResponse = Notifications.getLastNotificationResponse();
    if (launchResponse) {
      handleResponse(launchResponse);
    }
    const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
    return () => subscription.remove();
  },
};
