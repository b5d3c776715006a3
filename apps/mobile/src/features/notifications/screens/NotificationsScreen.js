import {
  useMarkNotificationsReadMutation,
  useNotificationsQuery,
  useUnreadNotificationCount,
} from '../../../api/notifications';
import { EmptyState, IconButton, QueryList, Screen, SectionHeader } from '../../../components/ui';
import { showErrorToast } from '../../../state/toast';
import { NotificationRow } from '../components/NotificationRow';
import { useOpenSubject } from '../useOpenSubject';

function UnreadHeader({ unreadCount }) {
  const mutation = useMarkNotificationsReadMutation();
  const markAllRead = () => mutation.mutate({}, { onError: showErrorToast });
  return (
    <SectionHeader
      title={`ยังไม่อ่าน ${unreadCount} รายการ`}
      action={{ label: 'อ่านทั้งหมด', icon: 'check-all', onPress: markAllRead }}
    />
  );
}

export function NotificationsScreen({ navigation }) {
  const query = useNotificationsQuery();
  const unreadCount = useUnreadNotificationCount();
  const openSubject = useOpenSubject();
  const settingsAction = {
    icon: 'cog-outline',
    label: 'ตั้งค่าการแจ้งเตือน',
    onPress: () => navigation.navigate('NotificationSettings'),
  };
  return (
    <Screen
      title="การแจ้งเตือน"
      actions={<IconButton {...settingsAction} />}
      updatedAt={query.dataUpdatedAt}
    >
      <QueryList
        query={query}
        header={query.data && unreadCount > 0 && <UnreadHeader unreadCount={unreadCount} />}
        isGrouped
        renderItem={(notification) => (
          <NotificationRow notification={notification} onPress={() => openSubject(notification)} />
        )}
        emptyState={
          <EmptyState
            icon="bell-outline"
            title="ยังไม่มีการแจ้งเตือน"
            message="เราจะแจ้งเรื่องนัด คิว และโปรโมชันที่นี่"
            action={{ ...settingsAction, label: 'เลือกเรื่องที่จะรับแจ้ง', variant: 'outline' }}
          />
        }
      />
    </Screen>
  );
}
