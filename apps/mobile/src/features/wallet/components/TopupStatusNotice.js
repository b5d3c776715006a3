import { Notice } from '../../../components/ui';
import { TOPUP_STATUSES } from '../entries';

export function TopupStatusNotice({ entry }) {
  const { label, icon, tone } = TOPUP_STATUSES[entry.status];
  return (
    <Notice tone={tone} icon={icon} title={label}>
      {entry.rejectReason}
    </Notice>
  );
}
