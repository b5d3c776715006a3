import { StyleSheet, View } from 'react-native';

import { Photo } from '../../../components/media/Photo';
import { Avatar, Icon, Row, Spinner, Stack, Text, Touchable } from '../../../components/ui';
import { colors, radii, shadows, sizes, spacing } from '../../../theme';
import { formatFileSize } from '../attachments';

export const IMAGE_WIDTH = 208;
const MIN_ASPECT_RATIO = 3 / 4;
const MAX_ASPECT_RATIO = 2;

/** Aligns a bubble, and the lines under it, to the sender's side. */
export function MessageFrame({ isOutgoing, children }) {
  return (
    <Stack gap="xs" align={isOutgoing ? 'flex-end' : 'flex-start'} style={styles.frame}>
      {children}
    </Stack>
  );
}

export function TextBubble({ text, isOutgoing }) {
  return (
    <View style={[styles.bubble, isOutgoing ? [styles.outgoing, styles.filled] : styles.incoming]}>
      <Text selectable color={isOutgoing ? 'onPrimary' : 'text'}>
        {text}
      </Text>
    </View>
  );
}

/** With `onPress`, it is a button. */
export function FileBubble({ fileName, sizeBytes, isOutgoing, isBusy, ...props }) {
  const Container = props.onPress ? Touchable : View;
  const icon = /\.pdf$/i.test(fileName) ? 'file-pdf-box' : 'file-document-outline';
  return (
    <Container
      style={[styles.bubble, styles.file, isOutgoing ? styles.outgoing : styles.incoming]}
      {...props}
    >
      {isBusy ? <Spinner style={styles.spinner} /> : <Avatar isSquare icon={icon} />}
      <Stack style={styles.fileText}>
        <Text variant="strong">{fileName}</Text>
        {sizeBytes > 0 && <Text variant="caption">{formatFileSize(sizeBytes)}</Text>}
      </Stack>
    </Container>
  );
}

/** With `onPress`, it is a button. A very tall or wide image is cropped. */
export function ImageBubble({ url, aspectRatio = 1, ...props }) {
  const Container = props.onPress ? Touchable : View;
  const height = IMAGE_WIDTH / Math.min(Math.max(aspectRatio, MIN_ASPECT_RATIO), MAX_ASPECT_RATIO);
  return (
    <Container style={[styles.image, { height }]} {...props}>
      <Photo url={url} style={StyleSheet.absoluteFill} />
    </Container>
  );
}

/** The line under a bubble: `text`, then optionally a `status` of `{ icon, label, color? }`. */
export function MessageCaption({ text, status }) {
  return (
    <Row accessible gap="xs" style={styles.caption}>
      {text && <Text variant="caption">{text}</Text>}
      {status && (
        <Row gap="xs">
          <Icon name={status.icon} color={status.color ?? 'secondaryText'} size={sizes.iconSmall} />
          <Text variant="caption">{status.label}</Text>
        </Row>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  frame: { paddingTop: spacing.xs },
  bubble: {
    maxWidth: '85%',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.lg,
    backgroundColor: colors.surface,
    boxShadow: shadows.card,
  },
  incoming: { borderBottomLeftRadius: spacing.xs },
  outgoing: { borderBottomRightRadius: spacing.xs },
  filled: { backgroundColor: colors.primary },
  file: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  fileText: { flexShrink: 1 },
  spinner: { width: sizes.avatar, height: sizes.avatar },
  image: {
    width: IMAGE_WIDTH,
    overflow: 'hidden',
    borderRadius: radii.lg,
    backgroundColor: colors.surfaceMuted,
  },
  caption: { maxWidth: '100%', marginBottom: spacing.sm },
});
