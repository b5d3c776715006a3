import { useNavigation } from '@react-navigation/native';

import { useConversationsQuery } from '../../../api/chat';
import { EmptyState, QueryList, Screen, TabHeader } from '../../../components/ui';
import { useIsSignedIn } from '../../../state/session';
import { GuestTab } from '../../auth/components/GuestTab';
import { ConversationRow } from '../components/ConversationRow';

const TITLE = 'แชท';

function OwnConversations() {
  const navigation = useNavigation();
  const query = useConversationsQuery();
  return (
    <Screen header={<TabHeader title={TITLE} />} updatedAt={query.dataUpdatedAt}>
      <QueryList
        query={query}
        isGrouped
        renderItem={(conversation) => (
          <ConversationRow conversation={conversation} ownSide="customer" />
        )}
        emptyState={
          <EmptyState
            icon="chat-outline"
            title="ยังไม่มีแชท"
            message="อยากถามอะไร กดปุ่มแชทในหน้าร้านได้เลย"
            action={{ label: 'ค้นหาร้าน', onPress: () => navigation.navigate('Home') }}
          />
        }
      />
    </Screen>
  );
}

export function ChatsScreen() {
  return useIsSignedIn() ? (
    <OwnConversations />
  ) : (
    <GuestTab title={TITLE} icon="chat-outline" message="เข้าสู่ระบบเพื่อแชทกับร้าน" />
  );
}
