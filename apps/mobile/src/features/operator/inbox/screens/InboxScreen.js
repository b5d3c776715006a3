import { useConversationsQuery } from '../../../../api/chat';
import { EmptyState, QueryList, Screen } from '../../../../components/ui';
import { ConversationRow } from '../../../chat/components/ConversationRow';
import { NotificationBell } from '../../../notifications/components/NotificationBell';
import { PermissionPrompt } from '../../../notifications/components/PermissionPrompt';
import { usePushPermission } from '../../../notifications/usePushPermission';
import { StoreTabHeader } from '../../workplace/components/StoreTabHeader';
import { useWorkplace } from '../../workplace/useWorkplace';

export function InboxScreen({ navigation }) {
  const { storeId } = useWorkplace();
  const query = useConversationsQuery(storeId);
  const { status } = usePushPermission();
  const header = <StoreTabHeader title="แชทกับลูกค้า" actions={<NotificationBell />} />;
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
