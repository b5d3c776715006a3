import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { colors } from '../../theme';
import { IconButton, LightStatusBar, Overlay, Row, Text } from '../ui';
import { ZoomablePhoto } from './ZoomablePhoto';

/** Shows `urls` full screen, one at a time. Mount it to open it. */
export function PhotoViewer({ title, urls, initialIndex = 0, actions, onClose }) {
  const [index, setIndex] = useState(initialIndex);
  const shiftIndex = (offset) => setIndex((index + offset + urls.length) % urls.length);
  return (
    <Overlay label={title} onClose={onClose}>
      <SafeAreaView style={styles.viewer}>
        <LightStatusBar />
        <Row padding="lg">
          <Text grow variant="strong" color="onPrimary" numberOfLines={1}>
            {title}
          </Text>
          {actions}
          <IconButton icon="close" label="ปิด" tone="surface" onPress={onClose} />
        </Row>
        <ZoomablePhoto url={urls[index]} label={title} />
        {urls.length > 1 && (
          <Row padding="lg" gap="xl" justify="center">
            <IconButton
              icon="chevron-left"
              label="รูปก่อนหน้า"
              tone="surface"
              onPress={() => shiftIndex(-1)}
            />
            <Text variant="strong" color="onPrimary">{`${index + 1}/${urls.length}`}</Text>
            <IconButton
              icon="chevron-right"
              label="รูปถัดไป"
              tone="surface"
              onPress={() => shiftIndex(1)}
            />
          </Row>
        )}
      </SafeAreaView>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  viewer: { flex: 1, backgroundColor: colors.viewerBackground },
});
