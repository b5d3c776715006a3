import { useNavigation } from '@react-navigation/native';

import { useUnreadNotificationCount } from '../../../api/notifications';
import { IconButton } from '../../../components/ui';

export function NotificationBell() {
  const navigation = useNavigation();
  const unreadCount = useUnreadNotificationCount();
  return (
    <IconButton
      icon="bell-outline"
      tone="warning"
      color="heading"
      label={unreadCount > 0 ? `การแจ้งเตือน ยังไม่อ่าน ${unreadCount} รายการ` : 'การแจ้งเตือน'}
      badgeCount={unreadCount}
      onPress={() => navigation.navigate('Notifications')}
    />
  );
}
