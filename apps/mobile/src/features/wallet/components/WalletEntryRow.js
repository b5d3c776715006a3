import { useState } from 'react';

import { WalletEntrySheet } from './WalletEntrySheet';
import { Avatar, ListRow, Pill, Text } from '../../../components/ui';
import { formatDateTime } from '../../../lib/dates';
import { formatSatang, formatSatangChange } from '../../../lib/money';
import { joinParts } from '../../../lib/text';
import { ENTRY_TYPES, TOPUP_STATUSES, formatEntryTitle, isSettled } from '../entries';

function EntryOutcome({ entry }) {
  if (!isSettled(entry)) {
    const { label, tone } = TOPUP_STATUSES[entry.status];
    return <Pill label={label} tone={tone} />;
  }
  return (
    <Text variant="strong" color={entry.amountSatang > 0 ? 'success' : 'text'}>
      {formatSatangChange(entry.amountSatang)}
    </Text>
  );
}

/** Pressing the row opens the entry's details and slip. */
export function WalletEntryRow({ entry }) {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { icon, tone } = isSettled(entry) ? ENTRY_TYPES[entry.type] : TOPUP_STATUSES[entry.status];
  const hasBonus = entry.status === 'approved' && entry.bonusSatang > 0;
  return (
    <>
      <ListRow
        title={formatEntryTitle(entry)}
        subtitle={joinParts(
          entry.rejectReason,
          entry.note,
          hasBonus && `รวมโบนัส ${formatSatang(entry.bonusSatang)}`,
          entry.operatorName && `โดย ${entry.operatorName}`,
        )}
        leading={<Avatar icon={icon} tone={tone} />}
        trailing={<EntryOutcome entry={entry} />}
        hasChevron={false}
        onPress={() => setIsSheetOpen(true)}
      >
        <Text variant="caption">{formatDateTime(entry.at)}</Text>
      </ListRow>
      {isSheetOpen && <WalletEntrySheet entry={entry} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
