import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { StoreAvatar } from '../../../components/StoreCover';
import { Avatar, CountBadge, Row, Stack, Text, Touchable } from '../../../components/ui';
import { joinParts } from '../../../lib/text';
import { sizes, spacing } from '../../../theme';
import { formatRowTime } from '../../notifications/rowTime';
import { describeAttachment } from '../attachments';
import { getPeerName, useThreadDraft, useThreadOutbox } from '../threads';

/** What has not been sent yet comes before the last message, unless that is unread. */
function buildPreview({ conversation, ownSide, outboxMessage, draft }) {
  const { lastText, lastKind, lastSide, unreadCount } = conversation;
  const content = lastText ?? describeAttachment({ isImage: lastKind === 'image' });
  const text = lastSide === ownSide ? `${ownSide === 'store' ? 'ร้าน' : 'คุณ'}: ${content}` : content;
  if (unreadCount > 0) {
    return { text, variant: 'label' };
  }
  if (outboxMessage?.errorCode) {
    return { text: 'ส่งข้อความไม่สำเร็จ', color: 'error' };
  }
  if (outboxMessage) {
    return { text: 'มีข้อความรอส่ง', color: 'warning' };
  }
  return draft.trim() ? { text: `พิมพ์ค้างไว้: ${draft}`, color: 'warning' } : { text };
}

export function ConversationRow({ conversation, ownSide }) {
  const navigation = useNavigation();
  const { store, customerId, lastAt, unreadCount } = conversation;
  const thread = { storeId: store.id, customerId };
  const [outboxMessage] = useThreadOutbox(thread);
  const [draft] = useThreadDraft(thread);
  const {
    text,
    variant = 'caption',
    color,
  } = buildPreview({ conversation, ownSide, outboxMessage, draft });
  const name = getPeerName(conversation, ownSide);
  const time = formatRowTime(lastAt);
  return (
    <Touchable
      aria-label={joinParts(name, unreadCount > 0 && `ยังไม่อ่าน ${unreadCount} ข้อความ`, text, time)}
      style={styles.row}
      onPress={() => navigation.navigate('ChatThread', thread)}
    >
      {ownSide === 'customer' ? (
        <StoreAvatar store={store} size={sizes.touchTarget} />
      ) : (
        <Avatar name={name} size={sizes.touchTarget} />
      )}
      <Stack grow>
        <Row>
          <Text grow variant="strong" numberOfLines={1}>
            {name}
          </Text>
          <Text variant="caption">{time}</Text>
        </Row>
        <Row>
          <Text grow variant={variant} color={color} numberOfLines={1}>
            {text}
          </Text>
          <CountBadge count={unreadCount} />
        </Row>
      </Stack>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.md },
});
