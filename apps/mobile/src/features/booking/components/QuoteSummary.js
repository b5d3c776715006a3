import { PriceRows } from './AmountRows';
import { RefundNotice } from './RefundNotice';
import { Card, Divider, Icon, Notice, Row, SummaryRow, Text } from '../../../components/ui';
import { formatSatang } from '../../../lib/money';
import { sizes } from '../../../theme';

function describePayment({ depositSatang, balanceSatang }) {
  const balance = formatSatang(balanceSatang);
  if (depositSatang > 0) {
    return `หักจากกระเป๋าร้านนี้ ซึ่งมีอยู่ ${balance}`;
  }
  return balanceSatang > 0 ? `ไม่มีมัดจำ ยอดในกระเป๋า ${balance}` : 'ไม่มีมัดจำ จ่ายหลังใช้บริการ';
}

export function QuoteSummary({ quote, isStartingPrice }) {
  const hasDeposit = quote.depositSatang > 0;
  const shortfallSatang = quote.depositSatang - quote.balanceSatang;
  return (
    <>
      <Card>
        <PriceRows terms={quote} isStartingPrice={isStartingPrice} />
        {hasDeposit && <SummaryRow label="จ่ายที่ร้าน" value={formatSatang(quote.dueSatang)} />}
        <Divider />
        <SummaryRow
          isTotal
          label={hasDeposit ? 'มัดจำตอนนี้' : 'จ่ายที่ร้าน'}
          value={formatSatang(hasDeposit ? quote.depositSatang : quote.dueSatang)}
        />
        <Row gap="xs">
          <Icon name="wallet-outline" color="secondaryText" size={sizes.iconSmall} />
          <Text variant="caption">{describePayment(quote)}</Text>
        </Row>
      </Card>
      {shortfallSatang > 0 && (
        <Notice icon="timer-sand" title={`ยอดในกระเป๋าขาดอีก ${formatSatang(shortfallSatang)}`}>
          เราจะเก็บเวลานี้ไว้ 15 นาที ให้คุณโอนเงินและส่งสลิป หากร้านอนุมัติทัน การจองจะยืนยันเอง หากไม่ทัน
          เงินจะอยู่ในกระเป๋าร้านนี้ และใช้จองใหม่ได้
        </Notice>
      )}
      {hasDeposit && <RefundNotice deadline={quote.refundDeadline} />}
    </>
  );
}
