import { StyleSheet, View } from 'react-native';

import { Avatar, Row, Stack, Text, Touchable } from '../../../components/ui';
import { formatDateTime } from '../../../lib/dates';
import { joinParts } from '../../../lib/text';
import { colors, radii, spacing } from '../../../theme';
import { KINDS } from '../kinds';

export function NotificationRow({ notification, onPress }) {
  const { kind, title, body, createdAt, readAt } = notification;
  const isUnread = readAt === null;
  const time = formatDateTime(createdAt);
  return (
    <Touchable aria-label={joinParts(isUnread && 'ยังไม่อ่าน', title, body, time)} onPress={onPress}>
      <Row gap="md" align="flex-start" style={styles.row}>
        <Avatar icon={KINDS[kind].icon} tone={KINDS[kind].tone} />
        <Stack grow>
          <Row align="flex-start">
            <Text grow variant={isUnread ? 'strong' : 'body'}>
              {title}
            </Text>
            {isUnread && <View style={styles.unreadDot} />}
          </Row>
          <Text variant="caption" numberOfLines={4}>
            {body}
          </Text>
          <Text variant={isUnread ? 'label' : 'caption'} color={isUnread ? 'primary' : undefined}>
            {time}
          </Text>
        </Stack>
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.md },
  unreadDot: {
    width: spacing.md,
    height: spacing.md,
    marginTop: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: colors.primary,
  },
});
