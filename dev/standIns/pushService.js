import { subscribeToEvent } from '@tamnat/mobile/src/realtime/socket';

/**
 * Records what the phone would display. `answer` is how the user responds to the permission prompt,
 * and `launchAlert` is an alert whose tap launched the app.
 */
export function createFakePushService({
  status = 'undetermined',
  answer = 'granted',
  launchAlert,
} = {}) {
  const pressListeners = new Set();
  const displayedAlerts = [];
  let permissionStatus = status;
  return {
    displayedAlerts,
    pressAlert: (alert) => pressListeners.forEach((listener) => listener(alert.data)),

    async register() {
      permissionStatus = answer;
      return permissionStatus;
    },
    getPermissionStatus: async () => permissionStatus,
    onReceive: (listener) => subscribeToEvent('notification:new', listener),
    async displayAlert(alert) {
      displayedAlerts.push(alert);
    },
    async dismissAlerts() {
      displayedAlerts.length = 0;
    },
    onAlertPress(listener) {
      if (launchAlert) {
        listener(launchAlert.data);
      }
      pressListeners.add(listener);
      return () => pressListeners.delete(listener);
    },
  };
}
