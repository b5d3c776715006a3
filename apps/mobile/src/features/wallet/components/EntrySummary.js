import { TopupStatusNotice } from './TopupStatusNotice';
import { Divider, Stack, SummaryRow } from '../../../components/ui';
import { formatDateTime } from '../../../lib/dates';
import { formatSatang, formatSatangChange } from '../../../lib/money';

function getTotalLabel({ status, amountSatang }) {
  if (status === 'pending') {
    return 'ยอดที่จะเข้ากระเป๋า';
  }
  return amountSatang > 0 ? 'เข้ากระเป๋า' : 'หักจากกระเป๋า';
}

export function EntrySummary({ entry }) {
  const isRejected = entry.status === 'rejected';
  return (
    <Stack gap="sm">
      {entry.type === 'topup' && <TopupStatusNotice entry={entry} />}
      <SummaryRow label="เวลา" value={formatDateTime(entry.at)} />
      {entry.note !== '' && <SummaryRow label="รายละเอียด" value={entry.note} />}
      {entry.operatorName && <SummaryRow label="ทำรายการโดย" value={entry.operatorName} />}
      {entry.transferredSatang !== null && (
        <SummaryRow label="ยอดโอน" value={formatSatang(entry.transferredSatang)} />
      )}
      {!isRejected && entry.bonusSatang > 0 && (
        <SummaryRow
          label="โบนัส"
          value={formatSatangChange(entry.bonusSatang)}
          valueColor="success"
        />
      )}
      {!isRejected && (
        <>
          <Divider />
          <SummaryRow
            isTotal
            label={getTotalLabel(entry)}
            value={formatSatang(Math.abs(entry.amountSatang))}
          />
        </>
      )}
    </Stack>
  );
}
