import { IconButton } from '@tamnat/mobile/src/components/ui';
import { colors, sizes } from '@tamnat/mobile/src/theme';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, Path, Pattern, Rect } from 'react-native-svg';

const PIXELS_PER_DEGREE = 9000;

function StreetGrid() {
  return (
    <Svg width="100%" height="100%" style={styles.grid}>
      <Defs>
        <Pattern
          id="block"
          width={140}
          height={110}
          patternUnits="userSpaceOnUse"
          patternTransform="rotate(18)"
        >
          <Rect x={76} y={8} width={58} height={42} rx={6} fill={colors.successContainer} />
          <Path d="M0 0H140M0 0V110" stroke={colors.surface} strokeWidth={12} />
          <Path d="M70 0V110M0 55H140" stroke={colors.surface} strokeWidth={3} />
        </Pattern>
      </Defs>
      <Rect width="100%" height="100%" fill="url(#block)" />
    </Svg>
  );
}

/** A `MapView` that needs no key or network. Its markers are to scale; its streets are invented. */
export function SchematicMap({ center, markers, onMarkerPress, onPress }) {
  const [{ width, height }, setLayout] = useState({ width: 0, height: 0 });

  const getMarkerStyle = ({ lat, lng }) => ({
    position: 'absolute',
    left: (width - sizes.touchTarget) / 2 + (lng - center.lng) * PIXELS_PER_DEGREE,
    top: (height - sizes.touchTarget) / 2 - (lat - center.lat) * PIXELS_PER_DEGREE,
  });

  const handleRelease = ({ nativeEvent: { locationX, locationY } }) =>
    onPress?.({
      lat: center.lat - (locationY - height / 2) / PIXELS_PER_DEGREE,
      lng: center.lng + (locationX - width / 2) / PIXELS_PER_DEGREE,
    });

  return (
    <View
      style={styles.map}
      onLayout={({ nativeEvent }) => setLayout(nativeEvent.layout)}
      onStartShouldSetResponder={() => true}
      onResponderRelease={handleRelease}
    >
      <StreetGrid />
      {markers.map((marker) => (
        <View key={marker.id} style={getMarkerStyle(marker)}>
          <IconButton
            icon="map-marker"
            label={marker.title}
            tone={marker.isSelected ? 'action' : 'solid'}
            onPress={() => onMarkerPress?.(marker.id)}
          />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  map: { flex: 1, overflow: 'hidden', backgroundColor: colors.surfaceMuted },
  grid: { position: 'absolute', pointerEvents: 'none' },
});
