import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { ResumableZoom } from 'react-native-zoom-toolkit';

import { Photo } from './Photo';

/** Fills its parent. Pinch or double-tap to zoom. */
export function ZoomablePhoto({ url, label }) {
  const [size, setSize] = useState({ width: 0, height: 0 });
  const handleLayout = ({ nativeEvent: { layout } }) =>
    setSize({ width: layout.width, height: layout.height });
  return (
    <View style={styles.frame} onLayout={handleLayout}>
      <ResumableZoom key={url}>
        <Photo url={url} label={label} contentFit="contain" style={size} />
      </ResumableZoom>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, overflow: 'hidden' },
});
