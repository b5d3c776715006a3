import { StyleSheet } from 'react-native';

import { PermissionErrorNotice } from '../../../components/PermissionErrorNotice';
import { QrCode, useQrCodeSaving } from '../../../components/QrCode';
import { Button, Row, Stack, Text } from '../../../components/ui';
import { formatBaht } from '../../../lib/money';
import { spacing } from '../../../theme';
import { createPromptPayPayload } from '../promptPay';

const QR_CODE_SIZE = 148;
const MIN_CAPTION_WIDTH = 150;

export function PromptPayQr({ promptpayId, amountBaht }) {
  const [svgRef, saveMutation] = useQrCodeSaving(`promptpay-${amountBaht}.png`);
  const title = `พร้อมเพย์ ${formatBaht(amountBaht)}`;
  return (
    <Stack gap="sm" style={styles.section}>
      <Row wrap justify="center">
        <QrCode
          value={createPromptPayPayload(promptpayId, amountBaht)}
          label={`QR ${title}`}
          size={QR_CODE_SIZE}
          svgRef={svgRef}
        />
        <Stack gap="sm" style={styles.caption}>
          <Stack>
            <Text variant="strong" align="center">
              {title}
            </Text>
            <Text variant="caption" align="center">
              บันทึกรูป แล้วนำไปสแกนในแอปธนาคาร
            </Text>
          </Stack>
          <Button
            isCompact
            variant="outline"
            icon="download"
            label="บันทึกรูป QR"
            isLoading={saveMutation.isPending}
            onPress={saveMutation.mutate}
          />
        </Stack>
      </Row>
      <PermissionErrorNotice error={saveMutation.error} />
    </Stack>
  );
}

const styles = StyleSheet.create({
  section: { paddingVertical: spacing.md },
  caption: { flexGrow: 1, flexBasis: MIN_CAPTION_WIDTH },
});
