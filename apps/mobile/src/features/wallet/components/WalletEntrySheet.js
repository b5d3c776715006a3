import { useState } from 'react';

import { EntrySummary } from './EntrySummary';
import { SlipThumbnail } from './SlipThumbnail';
import { PhotoViewer } from '../../../components/media/PhotoViewer';
import { ListRow, Notice, Sheet } from '../../../components/ui';
import { TOPUP_STATUSES, formatEntryTitle } from '../entries';

export function WalletEntrySheet({ entry, onClose }) {
  const [isSlipOpen, setIsSlipOpen] = useState(false);
  const status = TOPUP_STATUSES[entry.status];
  if (isSlipOpen) {
    return <PhotoViewer title="สลิป" urls={[entry.slip.url]} onClose={() => setIsSlipOpen(false)} />;
  }
  return (
    <Sheet title={formatEntryTitle(entry)} onClose={onClose}>
      {status && (
        <Notice tone={status.tone} icon={status.icon} title={status.label}>
          {entry.rejectReason}
        </Notice>
      )}
      <EntrySummary entry={entry} />
      {entry.slip && (
        <ListRow
          title="ดูสลิป"
          leading={<SlipThumbnail url={entry.slip.thumbnailUrl} />}
          onPress={() => setIsSlipOpen(true)}
        />
      )}
    </Sheet>
  );
}
