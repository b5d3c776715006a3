import { NotificationSettingsScreen } from './screens/NotificationSettingsScreen';
import { NotificationsScreen } from './screens/NotificationsScreen';

export const notificationRoutes = [
  { name: 'Notifications', path: 'notifications', component: NotificationsScreen },
  {
    name: 'NotificationSettings',
    path: 'notifications/settings',
    component: NotificationSettingsScreen,
  },
];
