import { useState } from 'react';
import { useWindowDimensions } from 'react-native';

import { WalletEntrySheet } from './WalletEntrySheet';
import { Avatar, ListRow, Pill, Row, Text } from '../../../components/ui';
import { formatDateTime } from '../../../lib/dates';
import { formatSatang, formatSatangChange } from '../../../lib/money';
import { joinParts } from '../../../lib/text';
import { ENTRY_TYPES, TOPUP_STATUSES, formatEntryTitle, isSettled } from '../entries';

// Above this text size, the outcome leaves no room for the title beside it.
const MAX_INLINE_FONT_SCALE = 1.2;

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
  const isInline = useWindowDimensions().fontScale <= MAX_INLINE_FONT_SCALE;
  const outcome = <EntryOutcome entry={entry} />;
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
        trailing={isInline && outcome}
        hasChevron={false}
        onPress={() => setIsSheetOpen(true)}
      >
        <Text variant="caption">{formatDateTime(entry.at)}</Text>
        {!isInline && <Row>{outcome}</Row>}
      </ListRow>
      {isSheetOpen && <WalletEntrySheet entry={entry} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
