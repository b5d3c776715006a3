import { useNavigation } from '@react-navigation/native';
import { focusManager } from '@tanstack/react-query';

import { describeAttachment } from './attachments';
import { getOwnSide, isSameThread, parseThreadParams } from './threads';
import { useOutboxDelivery } from './useOutboxDelivery';
import { cacheMessage, cacheReadReceipt, clearUnreadCount, refetchInbox } from '../../api/chat';
import { getErrorMessage } from '../../lib/errors';
import { formatCustomerName, joinParts } from '../../lib/text';
import { useSocketEvent } from '../../realtime/useSocketEvent';
import { useShowAlert } from '../notifications/useShowAlert';

function describeNewMessage({ side, storeName, senderName, text, file }) {
  return {
    title: joinParts(side === 'customer' && formatCustomerName(senderName), storeName),
    body: text ?? describeAttachment({ isImage: file.thumbnailUrl !== null }),
  };
}

/** Sends the outbox, applies chat events to the cache, and alerts for a thread that is not visible. */
export function useChatDelivery(userId) {
  const navigation = useNavigation();
  const showAlert = useShowAlert();
  const getInboxStoreId = (thread) =>
    getOwnSide(thread, userId) === 'store' ? thread.storeId : undefined;

  function showThreadAlert({ storeId, customerId }, content) {
    const thread = { storeId, customerId };
    const { name, params } = navigation.getCurrentRoute();
    const isOpen = name === 'ChatThread' && isSameThread(parseThreadParams(params, userId), thread);
    if (!isOpen || !focusManager.isFocused()) {
      showAlert({ ...content, data: { kind: 'chat_message', subject: thread } });
    }
  }

  useOutboxDelivery((message, error) =>
    showThreadAlert(message, { title: 'ส่งข้อความไม่สำเร็จ', body: getErrorMessage(error) }),
  );

  useSocketEvent('message:new', (message) => {
    cacheMessage(message);
    refetchInbox(getInboxStoreId(message));
    if (message.side !== getOwnSide(message, userId)) {
      showThreadAlert(message, describeNewMessage(message));
    }
  });

  useSocketEvent('message:read', (receipt) => {
    cacheReadReceipt(receipt);
    if (receipt.readerSide === getOwnSide(receipt, userId)) {
      // The conversation may be below the first page, which is all that `refetchInbox` requests.
      clearUnreadCount(getInboxStoreId(receipt), receipt);
      refetchInbox(getInboxStoreId(receipt));
    }
  });
}
