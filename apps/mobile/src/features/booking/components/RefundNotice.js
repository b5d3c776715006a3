import { Notice } from '../../../components/ui';
import { formatDateTime } from '../../../lib/dates';
import { useCurrentTime } from '../../../lib/useCurrentTime';

export function RefundNotice({ deadline }) {
  const isRefundable = useCurrentTime(30_000) <= Date.parse(deadline);
  return isRefundable ? (
    <Notice tone="warning" title={`ยกเลิกภายใน ${formatDateTime(deadline)}`}>
      รับมัดจำคืนเข้ากระเป๋าเต็มจำนวน
    </Notice>
  ) : (
    <Notice tone="warning" title="เหลือไม่ถึง 2 ชั่วโมงก่อนเวลานัด">
      {'หากยกเลิกจะไม่ได้รับมัดจำคืน\nหากต้องการเลื่อนนัด กรุณาแชทกับร้าน'}
    </Notice>
  );
}
