import { Avatar, ListRow, Text } from '../../../components/ui';
import { formatDateTime } from '../../../lib/dates';
import { formatNumber } from '../../../lib/numbers';
import { joinParts } from '../../../lib/text';

const REASONS = {
  earn: { label: 'แต้มจากการใช้บริการ', icon: 'star-plus-outline' },
  redeem: { label: 'แลกของรางวัล', icon: 'gift-outline' },
  adjust: { label: 'ร้านปรับแต้ม', icon: 'pencil-outline' },
};

export function PointsEntryRow({ entry }) {
  const { label, icon } = REASONS[entry.reason];
  const isCredit = entry.delta > 0;
  return (
    <ListRow
      accessible
      title={label}
      subtitle={joinParts(entry.note, entry.operatorName && `โดย ${entry.operatorName}`)}
      leading={<Avatar icon={icon} />}
      trailing={
        <Text variant="strong" color={isCredit ? 'success' : 'text'}>
          {`${isCredit ? '+' : ''}${formatNumber(entry.delta)}`}
        </Text>
      }
    >
      <Text variant="caption">{formatDateTime(entry.at)}</Text>
    </ListRow>
  );
}
