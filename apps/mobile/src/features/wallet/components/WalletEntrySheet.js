import { useState } from 'react';

import { EntrySummary } from './EntrySummary';
import { SlipThumbnail } from './SlipThumbnail';
import { PhotoViewer } from '../../../components/media/PhotoViewer';
import { ListRow, Sheet } from '../../../components/ui';
import { formatEntryTitle } from '../entries';

export function WalletEntrySheet({ entry, onClose }) {
  const [isSlipOpen, setIsSlipOpen] = useState(false);
  if (isSlipOpen) {
    return <PhotoViewer title="สลิป" urls={[entry.slip.url]} onClose={() => setIsSlipOpen(false)} />;
  }
  return (
    <Sheet title={formatEntryTitle(entry)} onClose={onClose}>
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
