import { useIsFocused } from '@react-navigation/native';
import { focusManager } from '@tanstack/react-query';
import { useEffect, useSyncExternalStore } from 'react';

import { useMarkMessagesReadMutation } from '../../api/chat';

/** Marks the other side's messages in `query` as read, for as long as the user can see them. */
export function useReadReceipt({ thread, ownSide, query }) {
  const { mutate: markMessagesRead } = useMarkMessagesReadMutation(thread);
  const isInForeground = useSyncExternalStore(focusManager.subscribe, () =>
    focusManager.isFocused(),
  );
  const isVisible = useIsFocused() && isInForeground;
  const lastMessageId = query.data?.find(({ side, readAt }) => side !== ownSide && !readAt)?.id;

  // `dataUpdatedAt` makes the next refetch repeat a receipt that failed.
  useEffect(() => {
    if (isVisible && lastMessageId) {
      markMessagesRead({ lastMessageId });
    }
  }, [isVisible, lastMessageId, markMessagesRead, query.dataUpdatedAt]);
}
