import { StyleSheet } from 'react-native';

import {
  Divider,
  IconButton,
  Notice,
  Row,
  Stack,
  SummaryRow,
  Text,
  TextLink,
} from '../../../../components/ui';
import { formatSatang } from '../../../../lib/money';
import { joinParts } from '../../../../lib/text';
import { spacing } from '../../../../theme';
import { AmountRow } from '../../../booking/components/AmountRows';

/** `action` holds the props of an `IconButton`. */
function AdjustableRow({ note, action, ...summaryProps }) {
  return (
    <Stack>
      <Row gap="none" align="flex-start">
        <Stack grow>
          <SummaryRow {...summaryProps} />
        </Stack>
        {action && (
          <Stack style={styles.action}>
            <IconButton color="primary" {...action} />
          </Stack>
        )}
      </Row>
      {note && <Text variant="caption">{note}</Text>}
    </Stack>
  );
}

export function BillRows({
  booking,
  quote,
  adjustments,
  onEditPrice,
  onAddVoucher,
  onRemoveVoucher,
}) {
  const isPriceChanged = quote.finalPriceSatang !== booking.priceSatang;
  const priceNote = joinParts(
    `จองไว้ ${formatSatang(booking.priceSatang)}`,
    adjustments.priceReason,
  );
  const removeVoucherAction = {
    icon: 'close-circle-outline',
    label: 'นำคูปองออก',
    onPress: onRemoveVoucher,
  };
  return (
    <>
      <AdjustableRow
        label={booking.serviceName}
        value={formatSatang(quote.finalPriceSatang)}
        note={isPriceChanged && priceNote}
        action={{ icon: 'pencil-outline', label: 'แก้ไขราคา', onPress: onEditPrice }}
      />
      {booking.isStartingPrice && !isPriceChanged && (
        <Notice tone="warning" action={{ label: 'ใส่ราคาจริง', onPress: onEditPrice }}>
          ราคานี้เป็นราคาเริ่มต้น
        </Notice>
      )}
      {quote.voucherTitle && (
        <AdjustableRow
          label="คูปอง"
          value={formatSatang(-quote.discountSatang)}
          valueColor="success"
          note={quote.voucherTitle}
          action={adjustments.voucherCode && removeVoucherAction}
        />
      )}
      <AmountRow label="มัดจำแล้ว" satang={-quote.depositSatang} />
      <AmountRow label="จ่ายล่วงหน้าแล้ว" satang={-quote.prepaidSatang} />
      {booking.customerId && !quote.voucherTitle && (
        <Row>
          <TextLink icon="ticket-percent-outline" label="ใช้คูปองของลูกค้า" onPress={onAddVoucher} />
        </Row>
      )}
      <Divider />
      <SummaryRow isTotal label="ยอดที่ต้องเก็บ" value={formatSatang(quote.dueSatang)} />
      {quote.overpaidSatang > 0 && (
        <Notice
          icon="wallet-plus-outline"
          title={`ลูกค้าจ่ายเกิน ${formatSatang(quote.overpaidSatang)}`}
        >
          ยอดนี้จะคืนเข้ากระเป๋าเงินของลูกค้าเอง ไม่ต้องทอนเป็นเงินสด
        </Notice>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  // The touch target overhangs the row, so that the row stays as tall as its neighbours.
  action: { marginVertical: -spacing.md, marginRight: -spacing.md },
});
