import { StyleSheet, View } from 'react-native';

import { Avatar, Row, Stack, Text, Touchable } from '../../../components/ui';
import { joinParts } from '../../../lib/text';
import { colors, radii, spacing } from '../../../theme';
import { KINDS } from '../kinds';
import { formatRowTime } from '../rowTime';

export function NotificationRow({ notification, onPress }) {
  const { kind, title, body, createdAt, readAt } = notification;
  const isUnread = readAt === null;
  const time = formatRowTime(createdAt);
  return (
    <Touchable aria-label={joinParts(isUnread && 'ยังไม่อ่าน', title, body, time)} onPress={onPress}>
      <Row gap="md" align="flex-start" style={styles.row}>
        <Avatar icon={KINDS[kind].icon} tone={KINDS[kind].tone} />
        <Stack grow>
          <Row align="baseline">
            <Text grow variant={isUnread ? 'strong' : 'body'}>
              {title}
            </Text>
            <Text variant="caption">{time}</Text>
          </Row>
          <Row align="flex-start">
            <Text
              grow
              variant="caption"
              color={isUnread ? 'text' : 'secondaryText'}
              numberOfLines={4}
            >
              {body}
            </Text>
            <View style={[styles.dot, isUnread && styles.unreadDot]} />
          </Row>
        </Stack>
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.md },
  dot: { width: spacing.md, height: spacing.md, marginTop: spacing.xs, borderRadius: radii.pill },
  unreadDot: { backgroundColor: colors.primary },
});
