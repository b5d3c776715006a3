import { CameraView, useCameraPermissions } from 'expo-camera';
import { Linking, StyleSheet } from 'react-native';

import { Notice } from '../../components/ui';
import { radii } from '../../theme';

export function QrScanner({ onScan }) {
  const [permission] = useCameraPermissions({ request: true });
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
