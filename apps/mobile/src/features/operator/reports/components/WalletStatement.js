import { useWalletStatementQuery } from '../../../../api/reports';
import {
  Card,
  Divider,
  QuerySection,
  SectionHeader,
  Stack,
  SummaryRow,
  Text,
} from '../../../../components/ui';
import { formatSatang, formatSatangChange } from '../../../../lib/money';

const LABELS_BY_MOVEMENT = {
  topupSatang: 'เติมเงิน',
  bonusSatang: 'โบนัสเติมเงิน',
  depositSatang: 'จ่ายมัดจำ',
  paymentSatang: 'จ่ายค่าบริการ',
  refundSatang: 'คืนเข้ากระเป๋า',
  adjustmentSatang: 'ร้านปรับยอด',
  payoutSatang: 'โอนคืนลูกค้า',
};

export function WalletStatement({ storeId, params }) {
  const query = useWalletStatementQuery(storeId, params);
  return (
    <>
      <Stack>
        <SectionHeader title="กระเป๋าเงินของลูกค้า" />
        <Text variant="caption">เงินที่ลูกค้าฝากไว้กับร้าน รวมทุกสาขา</Text>
      </Stack>
      <QuerySection query={query}>
        {(statement) => (
          <Card>
            <SummaryRow label="ยอดยกมา" value={formatSatang(statement.openingSatang)} />
            <Divider />
            {Object.entries(LABELS_BY_MOVEMENT).map(([movement, label]) => (
              <SummaryRow
                key={movement}
                label={label}
                value={formatSatangChange(statement[movement])}
                valueColor={statement[movement] > 0 ? 'success' : 'text'}
              />
            ))}
            <Divider />
            <SummaryRow isTotal label="คงเหลือ" value={formatSatang(statement.closingSatang)} />
          </Card>
        )}
      </QuerySection>
    </>
  );
}
