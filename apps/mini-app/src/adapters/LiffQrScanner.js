import { Notice } from '@tamnat/mobile/src/components/ui';
import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';

/** Opens LINE's own full-screen reader when it mounts. */
export function LiffQrScanner({ liff, onScan }) {
  const { mutate: openReader, isError } = useMutation({
    mutationFn: () => liff.scanCodeV2(),
    onSuccess: ({ value }) => value && onScan(value),
  });
  useEffect(() => openReader(), [openReader]);

  return (
    <Notice
      tone={isError ? 'warning' : 'primary'}
      action={{ label: 'สแกนอีกครั้ง', onPress: openReader }}
    >
      {isError ? 'เปิดกล้องไม่ได้ กรุณาอนุญาตให้ใช้กล้อง หรือพิมพ์รหัสแทน' : 'หันกล้องไปที่ QR หรือพิมพ์รหัสแทน'}
    </Notice>
  );
}
