import { FlatList, StyleSheet } from 'react-native';

import { PendingMessage } from './PendingMessage';
import { SentMessage } from './SentMessage';
import { ThreadSkeleton } from './ThreadSkeleton';
import {
  EmptyState,
  QueryPlaceholder,
  RefetchErrorNotice,
  ScrollBody,
  Spinner,
  Stack,
} from '../../../components/ui';
import { colors, sizes, spacing } from '../../../theme';

const EMPTY_MESSAGES_BY_OWN_SIDE = {
  customer: 'ถามเรื่องบริการ หรือส่งรูปให้ร้านดูได้เลย',
  store: 'ส่งข้อความ รูป หรือไฟล์ถึงลูกค้าได้เลย',
};

// A new message scrolls into view only if the user is not reading older ones.
const SCROLL_ANCHOR = { minIndexForVisible: 0, autoscrollToTopThreshold: sizes.thumbnail };

/** A virtualized list of the `rows` of `query`, with the newest at the bottom. */
export function MessageList({ ref, query, rows, ownSide, userId }) {
  if (rows.length === 0 && query.isLoading) {
    return <ThreadSkeleton />;
  }
  if (rows.length === 0) {
    return (
      <ScrollBody>
        {query.data ? (
          <EmptyState
            icon="chat-outline"
            title="ยังไม่มีข้อความ"
            message={EMPTY_MESSAGES_BY_OWN_SIDE[ownSide]}
          />
        ) : (
          <QueryPlaceholder query={query} />
        )}
      </ScrollBody>
    );
  }

  function renderRow({ item: { message, isPending, isFirstOfDay, isLastOfGroup } }) {
    return isPending ? (
      <PendingMessage message={message} isLastOfGroup={isLastOfGroup} />
    ) : (
      <SentMessage
        message={message}
        isOutgoing={message.side === ownSide}
        hasSenderName={message.side === 'store' && message.senderId !== userId}
        isFirstOfDay={isFirstOfDay}
        isLastOfGroup={isLastOfGroup}
      />
    );
  }

  function handleEndReached() {
    if (query.hasNextPage) {
      query.fetchNextPage({ cancelRefetch: false });
    }
  }

  return (
    <>
      <Stack style={styles.notice}>
        <RefetchErrorNotice query={query} />
      </Stack>
      <FlatList
        ref={ref}
        inverted
        role="log"
        aria-label="ข้อความในแชท"
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={SCROLL_ANCHOR}
        style={styles.list}
        contentContainerStyle={styles.content}
        data={rows}
        renderItem={renderRow}
        onEndReached={handleEndReached}
        ListFooterComponent={
          <Stack>
            {!query.data && <QueryPlaceholder query={query} skeletonCount={1} />}
            {query.isFetchingNextPage && <Spinner />}
          </Stack>
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  notice: { paddingHorizontal: spacing.lg },
  // The list is inverted, so this border is drawn under the header.
  list: { borderBottomWidth: 1, borderBottomColor: colors.outline },
  content: { paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
});
