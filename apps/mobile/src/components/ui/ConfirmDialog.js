import { ScrollView, StyleSheet } from 'react-native';

import { Button } from './Button';
import { Card } from './Card';
import { ErrorNotice } from './Notice';
import { Overlay } from './Overlay';
import { Stack } from './Stack';
import { Text } from './Text';
import { colors, radii, spacing } from '../../theme';

/** Mount it to open it. It shows the progress and the error of `mutation`, if one is given. */
export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  cancelLabel = 'ไม่ใช่ตอนนี้',
  isDestructive,
  mutation,
  onConfirm,
  onClose,
  children,
}) {
  return (
    <Overlay label={title} onClose={() => !mutation?.isPending && onClose()}>
      <ScrollView style={styles.scrim} contentContainerStyle={styles.container}>
        <Card padding="xl" gap="md" style={styles.dialog}>
          <Text role="heading" variant="title">
            {title}
          </Text>
          {message && <Text color="secondaryText">{message}</Text>}
          {children}
          <ErrorNotice error={mutation?.error} />
          <Stack gap="xs">
            <Button
              label={confirmLabel}
              variant={isDestructive ? 'danger' : 'main'}
              isLoading={mutation?.isPending}
              onPress={onConfirm}
            />
            <Button
              label={cancelLabel}
              variant="text"
              disabled={mutation?.isPending}
              onPress={onClose}
            />
          </Stack>
        </Card>
      </ScrollView>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  scrim: { backgroundColor: colors.scrim },
  container: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
    paddingVertical: 2 * spacing.xxl,
  },
  dialog: { borderRadius: radii.xl },
});
