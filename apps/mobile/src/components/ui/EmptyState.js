import { StyleSheet, View } from 'react-native';

import { Avatar } from './Avatar';
import { Button } from './Button';
import { Card } from './Card';
import { Stack } from './Stack';
import { Text } from './Text';
import { colors, radii, sizes, spacing } from '../../theme';

/** `action` holds the props of the `Button` for what to do next. */
export function EmptyState({ icon, title, message, action, children }) {
  return (
    <Card padding="xl" gap="md">
      <View style={styles.illustration}>
        <View style={styles.accent} />
        <Avatar icon={icon} size={sizes.thumbnail} />
      </View>
      <Stack>
        <Text role="heading" variant="section" align="center">
          {title}
        </Text>
        <Text variant="caption" align="center">
          {message}
        </Text>
      </Stack>
      {action && <Button {...action} />}
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  illustration: { alignSelf: 'center' },
  accent: {
    position: 'absolute',
    inset: 0,
    borderRadius: radii.pill,
    backgroundColor: colors.warningContainer,
    transform: [{ translateX: spacing.sm }, { translateY: spacing.xs }],
  },
});
