import { useMemo, useRef } from 'react';

import { useConversationHeaderQuery, useMessagesQuery } from '../../../api/chat';
import { Footer, IconButton, Notice, Screen } from '../../../components/ui';
import { dialPhone } from '../../../lib/externalLinks';
import { addOutboxMessage } from '../../../state/outbox';
import { useUser } from '../../../state/session';
import { Composer } from '../components/Composer';
import { MessageList } from '../components/MessageList';
import { buildMessageRows } from '../messageRows';
import {
  getOwnSide,
  getPeerName,
  getThreadKey,
  parseThreadParams,
  useThreadOutbox,
} from '../threads';
import { useReadReceipt } from '../useReadReceipt';

const CALL_LABELS_BY_OWN_SIDE = { customer: 'โทรหาร้าน', store: 'โทรหาลูกค้า' };

export function ChatThreadScreen({ route }) {
  const userId = useUser().id;
  const thread = parseThreadParams(route.params, userId);
  const ownSide = getOwnSide(thread, userId);
  const { data: header } = useConversationHeaderQuery(thread);
  const query = useMessagesQuery(thread);
  const outboxMessages = useThreadOutbox(thread);
  const rows = useMemo(
    () => buildMessageRows({ messages: query.data ?? [], outboxMessages, userId }),
    [query.data, outboxMessages, userId],
  );
  const listRef = useRef(null);
  useReadReceipt({ thread, ownSide, query });

  function handleSend(content) {
    addOutboxMessage({ ...thread, ...content });
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }

  const callButton = header?.contactPhone && (
    <IconButton
      icon="phone-outline"
      label={CALL_LABELS_BY_OWN_SIDE[ownSide]}
      onPress={() => dialPhone(header.contactPhone)}
    />
  );
  return (
    <Screen
      key={getThreadKey(thread)}
      title={header ? getPeerName(header, ownSide) : 'แชท'}
      actions={callButton}
    >
      <MessageList ref={listRef} query={query} rows={rows} ownSide={ownSide} userId={userId} />
      <Footer>
        {header?.store.isClosed ? (
          <Notice tone="neutral" title="ร้านนี้เลิกให้บริการแล้ว">
            จึงส่งข้อความใหม่ไม่ได้
          </Notice>
        ) : (
          <Composer thread={thread} onSend={handleSend} />
        )}
      </Footer>
    </Screen>
  );
}
