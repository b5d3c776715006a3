import { useState } from 'react';
import { z } from 'zod';

import { useAdapters } from '../../../../adapters/context';
import { TextField, useZodForm } from '../../../../components/form';
import { Button, Stack } from '../../../../components/ui';
import { normalizeDigits } from '../../../../lib/numbers';

const normalizeCode = (text) =>
  normalizeDigits(text)
    .replace(/[\s\u200b-]/g, '')
    .toUpperCase();

const schema = z.object({
  code: z
    .string()
    .transform(normalizeCode)
    .pipe(z.string().regex(/^[A-Z\d]{8}$/, 'รหัสคูปองเป็นตัวอักษรอังกฤษและตัวเลข รวม 8 ตัว')),
});

/** Calls `onSubmit` with a typed or scanned code, in upper case and without separators. */
export function VoucherCodeEntry({ isLoading, onSubmit }) {
  const { QrScanner } = useAdapters();
  const [isScanning, setIsScanning] = useState(false);
  const form = useZodForm(schema, { code: '' });
  const submitCode = form.handleSubmit(({ code }) => onSubmit(code));

  function handleScan(text) {
    setIsScanning(false);
    form.setValue('code', text);
    submitCode();
  }

  return (
    <Stack gap="md">
      {isScanning && <QrScanner onScan={handleScan} />}
      <Button
        needsNetwork={!isScanning}
        variant="outline"
        icon={isScanning ? 'camera-off-outline' : 'qrcode-scan'}
        label={isScanning ? 'ปิดกล้อง' : 'สแกน QR คูปอง'}
        onPress={() => setIsScanning(!isScanning)}
      />
      <TextField
        control={form.control}
        name="code"
        label="รหัสคูปอง"
        hint="รหัส 8 ตัว อยู่ใต้ QR ในแอปของลูกค้า"
        placeholder="เช่น ABCD-2345"
        autoCapitalize="characters"
        autoCorrect={false}
        returnKeyType="done"
        onSubmitEditing={submitCode}
      />
      <Button
        needsNetwork
        variant="primary"
        label="ตรวจสอบคูปอง"
        isLoading={isLoading}
        onPress={submitCode}
      />
    </Stack>
  );
}
