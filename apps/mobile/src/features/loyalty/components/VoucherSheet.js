import { StyleSheet } from 'react-native';

import { QrCode } from '../../../components/QrCode';
import { Notice, Pill, Sheet, Stack, Text } from '../../../components/ui';
import { formatDateTime } from '../../../lib/dates';
import { formatCode } from '../../../lib/text';
import { colors, radii } from '../../../theme';
import { formatBenefit } from '../rewards';

const QR_CODE_SIZE = 200;

export function VoucherSheet({ title, voucher, onClose }) {
  return (
    <Sheet title={title} onClose={onClose}>
      <Stack padding="lg" gap="xs" align="center" style={styles.ticket}>
        <Stack>
          <Text variant="section" align="center">
            {voucher.title}
          </Text>
          <Text variant="caption" align="center">
            {formatBenefit(voucher)}
          </Text>
        </Stack>
        <QrCode value={voucher.code} label="QR ของคูปอง" size={QR_CODE_SIZE} />
        <Text selectable variant="title">
          {formatCode(voucher.code)}
        </Text>
        <Pill
          tone="warning"
          icon="clock-outline"
          label={`ใช้ได้ถึง ${formatDateTime(voucher.expiresAt)}`}
        />
      </Stack>
      <Notice>
        {voucher.kind === 'item'
          ? 'แสดง QR นี้ที่ร้านเพื่อรับของรางวัล'
          : 'เลือกใช้ตอนจอง หรือแสดง QR นี้ตอนจ่ายเงินที่ร้าน'}
      </Notice>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  ticket: {
    borderWidth: 2,
    borderStyle: 'dashed',
    borderColor: colors.outlineStrong,
    borderRadius: radii.xl,
  },
});
