import { AmountRow } from './AmountRows';
import { Card, Divider, Notice, Row, SummaryRow, Text } from '../../../components/ui';
import { formatDateTime } from '../../../lib/dates';
import { formatSatang } from '../../../lib/money';
import { formatNumber } from '../../../lib/numbers';

export const COUNTER_METHOD_LABELS = { cash: 'เงินสด', transfer: 'โอน', card: 'บัตร' };

export function ReceiptCard({ receipt }) {
  return (
    <Card>
      <Row wrap justify="space-between">
        <Text role="heading" variant="section">
          ใบเสร็จ
        </Text>
        <Text variant="caption">{formatDateTime(receipt.at)}</Text>
      </Row>
      <SummaryRow label="ค่าบริการ" value={formatSatang(receipt.finalPriceSatang)} />
      {receipt.priceReason && <Text variant="caption">ราคาเปลี่ยนเพราะ {receipt.priceReason}</Text>}
      <AmountRow label="คูปอง" satang={-receipt.discountSatang} valueColor="success" />
      <SummaryRow isTotal label="รวม" value={formatSatang(receipt.paidSatang)} />
      <Divider />
      <AmountRow label="มัดจำ" satang={receipt.depositSatang} />
      <AmountRow label="จ่ายล่วงหน้า" satang={receipt.prepaidSatang} />
      <AmountRow label="หักจากกระเป๋าเงิน" satang={receipt.walletSatang} />
      <AmountRow
        label={COUNTER_METHOD_LABELS[receipt.counterMethod]}
        satang={receipt.counterSatang}
      />
      <AmountRow label="คืนส่วนเกินเข้ากระเป๋า" satang={receipt.overpaidSatang} valueColor="success" />
      {receipt.earnedPoints > 0 && (
        <Notice
          tone="success"
          icon="star-four-points"
          title={`ได้รับ ${formatNumber(receipt.earnedPoints)} แต้ม`}
        />
      )}
    </Card>
  );
}
