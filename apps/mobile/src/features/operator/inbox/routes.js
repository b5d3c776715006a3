import { InboxScreen } from './screens/InboxScreen';
import { useUnreadMessageCount } from '../../../api/chat';
import { useWorkplace } from '../workplace/useWorkplace';

export const inboxTab = {
  name: 'Inbox',
  component: InboxScreen,
  label: 'แชท',
  icon: 'chat-outline',
  useBadgeCount: () => useUnreadMessageCount(useWorkplace().storeId),
};
