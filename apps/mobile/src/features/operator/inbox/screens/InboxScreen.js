import { useConversationsQuery } from '../../../../api/chat';
import { EmptyState, QueryList, Screen, TabHeader, Text } from '../../../../components/ui';
import { ConversationRow } from '../../../chat/components/ConversationRow';
import { NotificationBell } from '../../../notifications/components/NotificationBell';
import { PermissionPrompt } from '../../../notifications/components/PermissionPrompt';
import { usePushPermission } from '../../../notifications/usePushPermission';
import { useWorkplace } from '../../workplace/useWorkplace';

export function InboxScreen({ navigation }) {
  const { store } = useWorkplace();
  const query = useConversationsQuery(store.id);
  const { status } = usePushPermission();
  const header = (
    <TabHeader title="แชทกับลูกค้า" actions={<NotificationBell />}>
      <Text variant="caption" numberOfLines={1}>
        {store.name}
      </Text>
    </TabHeader>
  );
  // An operator may never make a booking, which is where customers are asked.
  const permissionPrompt = status === 'undetermined' && (
    <PermissionPrompt
      title="ไม่พลาดข้อความจากลูกค้า"
      message="ให้เครื่องส่งเสียงเตือนเมื่อมีแชท การจอง หรือสลิปใหม่ ขณะเปิดแอปไว้"
    />
  );
  return (
    <Screen header={header} updatedAt={query.dataUpdatedAt}>
      <QueryList
        query={query}
        header={permissionPrompt}
        isGrouped
        renderItem={(conversation) => (
          <ConversationRow conversation={conversation} ownSide="store" />
        )}
        emptyState={
          <EmptyState
            icon="chat-outline"
            title="ยังไม่มีแชทจากลูกค้า"
            message="เมื่อลูกค้าทักมา ข้อความจะแสดงที่นี่"
            action={{
              label: 'ดูรายชื่อลูกค้า',
              variant: 'outline',
              onPress: () => navigation.navigate('Customers'),
            }}
          />
        }
      />
    </Screen>
  );
}
