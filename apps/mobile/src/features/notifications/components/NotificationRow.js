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
        <View>
          <Avatar icon={KINDS[kind].icon} tone={KINDS[kind].tone} />
          {isUnread && <View style={styles.unreadDot} />}
        </View>
        <Stack grow>
          <Row align="baseline">
            <Text grow variant={isUnread ? 'strong' : 'body'}>
              {title}
            </Text>
            <Text variant="caption">{time}</Text>
          </Row>
          <Text variant="caption" color={isUnread ? 'text' : 'secondaryText'} numberOfLines={4}>
            {body}
          </Text>
        </Stack>
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.md },
  unreadDot: {
    position: 'absolute',
    right: 0,
    width: spacing.md,
    height: spacing.md,
    borderRadius: radii.pill,
    backgroundColor: colors.error,
    boxShadow: `0 0 0 2px ${colors.surface}`,
  },
});
