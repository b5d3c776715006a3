import { useEffect, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import NativeMapView, { Marker, PROVIDER_GOOGLE } from 'react-native-maps';

import { colors } from '../../theme';

const INITIAL_SPAN = { latitudeDelta: 0.04, longitudeDelta: 0.04 };

const toCoordinate = ({ lat, lng }) => ({ latitude: lat, longitude: lng });

export function MapView({ center: { lat, lng }, markers, onMarkerPress, onPress }) {
  const mapRef = useRef(null);
  // The native map drops a camera change that arrives before it is ready.
  const [isReady, setIsReady] = useState(false);
  useEffect(() => {
    if (isReady) {
      mapRef.current.animateCamera({ center: toCoordinate({ lat, lng }) });
    }
  }, [isReady, lat, lng]);

  const handlePress = ({ nativeEvent: { coordinate } }) =>
    onPress?.({ lat: coordinate.latitude, lng: coordinate.longitude });

  return (
    <NativeMapView
      ref={mapRef}
      provider={PROVIDER_GOOGLE}
      style={StyleSheet.absoluteFill}
      initialRegion={{ ...toCoordinate({ lat, lng }), ...INITIAL_SPAN }}
      toolbarEnabled={false}
      onMapReady={() => setIsReady(true)}
      onPress={handlePress}
      onPoiClick={handlePress}
    >
      {markers.map((marker) => (
        <Marker
          // Android applies pinColor only when a marker is mounted.
          key={`${marker.id}:${marker.isSelected}`}
          coordinate={toCoordinate(marker)}
          title={marker.title}
          pinColor={marker.isSelected ? colors.action : colors.primary}
          onPress={() => onMarkerPress?.(marker.id)}
        />
      ))}
    </NativeMapView>
  );
}
