import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { PhotoViewer } from '../../../../components/media/PhotoViewer';
import { ZoomablePhoto } from '../../../../components/media/ZoomablePhoto';
import { IconButton } from '../../../../components/ui';
import { colors, radii, spacing } from '../../../../theme';

/** Fills its parent. `title` stays in view when the slip is enlarged to the full screen. */
export function SlipPreview({ url, title }) {
  const [isViewerOpen, setIsViewerOpen] = useState(false);
  return (
    <View style={styles.frame}>
      <ZoomablePhoto url={url} label={`สลิป ${title}`} />
      <View style={styles.button}>
        <IconButton
          icon="arrow-expand"
          label="ดูสลิปเต็มจอ"
          tone="overPhoto"
          onPress={() => setIsViewerOpen(true)}
        />
      </View>
      {isViewerOpen && (
        <PhotoViewer title={title} urls={[url]} onClose={() => setIsViewerOpen(false)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    flex: 1,
    borderRadius: radii.lg,
    backgroundColor: colors.surfaceMuted,
    overflow: 'hidden',
  },
  button: { position: 'absolute', top: spacing.sm, right: spacing.sm },
});
