import { Card, Divider, SectionHeader, SummaryRow, Text } from '../../../../components/ui';
import { formatSatang } from '../../../../lib/money';
import { formatNumber } from '../../../../lib/numbers';

export function BookingTotals({ totals }) {
  const { bookingCount, completedCount, cancelledCount, noShowCount } = totals;
  const activeCount = bookingCount - completedCount - cancelledCount - noShowCount;
  return (
    <>
      <SectionHeader title="การจอง" />
      <Card>
        <SummaryRow label="เสร็จสิ้น" value={formatNumber(completedCount)} />
        <SummaryRow label="ยังไม่เสร็จสิ้น" value={formatNumber(activeCount)} />
        <SummaryRow label="ยกเลิก" value={formatNumber(cancelledCount)} />
        <SummaryRow label="ไม่มาตามนัด" value={formatNumber(noShowCount)} />
        <Divider />
        <SummaryRow isTotal label="การจองทั้งหมด" value={formatNumber(bookingCount)} />
      </Card>
      <Card>
        <SummaryRow label="มัดจำที่ไม่คืน" value={formatSatang(totals.forfeitedSatang)} />
        <SummaryRow label="ส่วนลดจากคูปอง" value={formatSatang(totals.discountSatang)} />
        <Divider />
        <Text variant="caption">ทั้งสองรายการนี้ไม่นับเป็นยอดขาย</Text>
      </Card>
    </>
  );
}
