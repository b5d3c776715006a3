import { ChatThreadScreen } from './screens/ChatThreadScreen';
import { ChatsScreen } from './screens/ChatsScreen';
import { useUnreadMessageCount } from '../../api/chat';

export const chatsTab = {
  name: 'Chats',
  path: 'chats',
  component: ChatsScreen,
  label: 'แชท',
  icon: 'chat-outline',
  useBadgeCount: useUnreadMessageCount,
};

/** An operator also passes `customerId`. */
export const chatRoutes = [
  { name: 'ChatThread', path: 'chats/:storeId', component: ChatThreadScreen },
];
