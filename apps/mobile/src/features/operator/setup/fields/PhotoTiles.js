import { StyleSheet, View } from 'react-native';

import { Photo } from '../../../../components/media/Photo';
import { Icon, Pill, Row, Spinner, Stack, Text, Touchable } from '../../../../components/ui';
import { colors, radii, spacing } from '../../../../theme';

export function PhotoTile({ photo, label, badge, onPress }) {
  return (
    <Touchable aria-label={label} style={styles.tile} onPress={onPress}>
      <Icon name="image-outline" color="fieldOutline" />
      <Photo url={photo.thumbnailUrl} style={StyleSheet.absoluteFill} />
      {badge && (
        <Row style={styles.badge}>
          <Pill tone="overPhoto" label={badge} numberOfLines={1} />
        </Row>
      )}
    </Touchable>
  );
}

/** A `LocalFile` that `upload` is sending, or has failed to send. */
export function UploadTile({ file, upload }) {
  return (
    <View style={styles.tile}>
      <Photo url={file.uri} style={StyleSheet.absoluteFill} />
      <Stack align="center" justify="center" style={styles.scrim}>
        {upload.isPending ? (
          <Spinner color="onPrimary" />
        ) : (
          <Icon name="alert-circle-outline" color="onPrimary" />
        )}
        <Text variant="label" color="onPrimary" align="center">
          {upload.isPending ? `${Math.round(upload.progress * 100)}%` : 'ไม่สำเร็จ'}
        </Text>
      </Stack>
    </View>
  );
}

export function AddPhotoTile({ onPress }) {
  return (
    <Touchable style={[styles.tile, styles.addTile]} onPress={onPress}>
      <Icon name="image-plus-outline" />
      <Text variant="label" color="primary" align="center">
        เพิ่มรูป
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    aspectRatio: 1,
    overflow: 'hidden',
    borderRadius: radii.md,
    backgroundColor: colors.background,
  },
  addTile: { borderWidth: 2, borderStyle: 'dashed', borderColor: colors.outlineStrong },
  badge: { position: 'absolute', left: spacing.xs, right: spacing.xs, bottom: spacing.xs },
  scrim: { position: 'absolute', inset: 0, backgroundColor: colors.photoScrim },
});
