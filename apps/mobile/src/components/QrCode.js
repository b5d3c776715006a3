import { useMutation } from '@tanstack/react-query';
import { useRef } from 'react';
import { Platform, View } from 'react-native';

import { OnDemand } from './OnDemand';
import { useAdapters } from '../adapters/context';
import { showToast } from '../state/toast';
import { colors, spacing } from '../theme';

// Enough to print. iOS would not scale the code up to it, and renders at the screen's density.
const SAVED_IMAGE_SIZE = Platform.OS === 'ios' ? undefined : { width: 1200, height: 1200 };

export function QrCode({ value, label, size, svgRef }) {
  return (
    <OnDemand name="QrCode" importModule={() => import('react-native-qrcode-svg')}>
      {({ default: QRCode }) => (
        <View accessible role="img" aria-label={label}>
          <QRCode
            value={value}
            size={size}
            quietZone={spacing.md}
            color={colors.heading}
            backgroundColor={colors.surface}
            getRef={svgRef}
          />
        </View>
      )}
    </OnDemand>
  );
}

/** Returns the `svgRef` for a `QrCode`, and a mutation that saves that code as a picture. */
export function useQrCodeSaving(fileName) {
  const { files } = useAdapters();
  const svgRef = useRef(null);
  const saving = useMutation({
    async mutationFn() {
      const base64 = await new Promise((resolve) =>
        svgRef.current.toDataURL(resolve, SAVED_IMAGE_SIZE),
      );
      // iOS wraps the text in lines.
      return files.saveImage({ base64: base64.replace(/\s/g, ''), fileName });
    },
    onSuccess: (isSaved) => isSaved && showToast('บันทึกรูป QR ลงในเครื่องแล้ว'),
  });
  return [svgRef, saving];
}
