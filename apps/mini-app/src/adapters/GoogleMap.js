import { Avatar, Stack, Text } from '@tamnat/mobile/src/components/ui';
import { colors } from '@tamnat/mobile/src/theme';
import {
  APILoadingStatus,
  APIProvider,
  AdvancedMarker,
  Map as BaseMap,
  Pin,
  useApiLoadingStatus,
  useMap,
} from '@vis.gl/react-google-maps';
import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import { create } from 'zustand';

const LIBRARIES = ['marker'];
const INITIAL_ZOOM = 14;

const useIsKeyRejected = create(() => false);

// Google reports a rejected key only by calling this global.
window.gm_authFailure = () => useIsKeyRejected.setState(true);

function MapFailure() {
  return (
    <Stack grow role="alert" align="center" justify="center" gap="xs" padding="lg">
      <Avatar icon="map-marker-off-outline" tone="surface" />
      <Text variant="strong">แสดงแผนที่ไม่ได้ในขณะนี้</Text>
      <Text variant="caption" align="center">
        ส่วนอื่นยังใช้งานได้ตามปกติ
      </Text>
    </Stack>
  );
}

function MapContent({ mapId, center: { lat, lng }, markers, onMarkerPress, onPress }) {
  const map = useMap();
  const loadingStatus = useApiLoadingStatus();
  const isKeyRejected = useIsKeyRejected();
  useEffect(() => {
    map?.panTo({ lat, lng });
  }, [map, lat, lng]);

  if (loadingStatus === APILoadingStatus.FAILED || isKeyRejected) {
    return <MapFailure />;
  }
  return (
    <BaseMap
      reuseMaps
      disableDefaultUI
      mapId={mapId}
      defaultCenter={{ lat, lng }}
      defaultZoom={INITIAL_ZOOM}
      clickableIcons={false}
      gestureHandling="greedy"
      onClick={({ detail }) => onPress?.(detail.latLng)}
    >
      {markers.map((marker) => (
        <AdvancedMarker
          key={marker.id}
          position={{ lat: marker.lat, lng: marker.lng }}
          title={marker.title}
          onClick={() => onMarkerPress?.(marker.id)}
        >
          <Pin
            background={marker.isSelected ? colors.action : colors.primary}
            borderColor={colors.heading}
            glyphColor={colors.surface}
          />
        </AdvancedMarker>
      ))}
    </BaseMap>
  );
}

export function GoogleMap({ apiKey, ...props }) {
  return (
    <Stack style={styles.frame}>
      <APIProvider apiKey={apiKey} libraries={LIBRARIES} language="th" region="TH">
        <MapContent {...props} />
      </APIProvider>
    </Stack>
  );
}

const styles = StyleSheet.create({
  frame: { position: 'absolute', inset: 0, backgroundColor: colors.surfaceMuted },
});
