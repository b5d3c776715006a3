import { focusManager } from '@tanstack/react-query';
import { CameraView, useCameraPermissions } from 'expo-camera';
import { useEffect } from 'react';
import { Linking, StyleSheet } from 'react-native';

import { Notice } from '../../components/ui';
import { radii } from '../../theme';

export function QrScanner({ onScan }) {
  const [permission, , refreshPermission] = useCameraPermissions({ request: true });
  // The user may return from granting it in the system's settings.
  useEffect(() => focusManager.subscribe(() => refreshPermission()), [refreshPermission]);
  if (permission === null) {
    return null;
  }
  if (!permission.granted) {
    return (
      <Notice
        tone="warning"
        action={{ label: 'เปิดการตั้งค่า', onPress: () => Linking.openSettings() }}
      >
        ตามนัดต้องใช้กล้องเพื่อสแกน QR กรุณาอนุญาตในการตั้งค่า หรือพิมพ์รหัสแทน
      </Notice>
    );
  }
  return (
    <CameraView
      style={styles.camera}
      barcodeScannerSettings={{ barcodeTypes: ['qr'] }}
      onBarcodeScanned={({ data }) => onScan(data)}
    />
  );
}

const styles = StyleSheet.create({
  camera: { aspectRatio: 1, borderRadius: radii.lg, overflow: 'hidden' },
});
