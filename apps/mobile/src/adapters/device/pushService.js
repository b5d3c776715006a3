import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { subscribeToEvent } from '../../realtime/socket';

const CHANNEL_ID = 'default';

// Without a handler, nothing is displayed while the app is in the foreground.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

async function createChannel() {
  if (Platform.OS === 'android') {
    await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
      name: 'นัดหมาย คิว และข้อความ',
      importance: Notifications.AndroidImportance.HIGH,
    });
  }
}

/** Without a `trigger`, the notification is displayed at once. */
export async function scheduleNotification({ trigger, ...request }) {
  // Android 12 and older need no permission, so `register` may never have created the channel.
  await createChannel();
  await Notifications.scheduleNotificationAsync({
    ...request,
    trigger: { ...trigger, channelId: CHANNEL_ID },
  });
}

/** There is no push vendor: notifications arrive over the socket while the app is open. */
export const pushService = {
  async register() {
    // Android 13 shows the permission prompt only once a channel exists.
    await createChannel();
    return (await Notifications.requestPermissionsAsync()).status;
  },

  async getPermissionStatus() {
    const { status, canAskAgain } = await Notifications.getPermissionsAsync();
    // Android 13 and later report "denied" before the user has been asked.
    return status === 'denied' && canAskAgain ? 'undetermined' : status;
  },

  onReceive: (listener) => subscribeToEvent('notification:new', listener),

  displayAlert: (content) => scheduleNotification({ content }),

  dismissAlerts: () => Notifications.dismissAllNotificationsAsync(),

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
