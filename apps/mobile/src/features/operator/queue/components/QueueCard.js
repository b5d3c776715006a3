import { Card } from '../../../../components/ui';
import { isBookingActive } from '../../../booking/statuses';
import { EntryCard } from '../../schedule/components/EntryCard';
import { EntryLink } from '../../schedule/components/EntrySummary';
import { QueueButtons } from '../../schedule/components/QueueButtons';

export function QueueCard({ entry, isOverdue, hasEntryAhead, onOpen }) {
  if (!isBookingActive(entry)) {
    return (
      <Card padding="md">
        <EntryLink entry={entry} />
      </Card>
    );
  }
  return (
    <EntryCard entry={entry} hasDate={isOverdue} onOpen={onOpen}>
      <QueueButtons
        entry={entry}
        isOverdue={isOverdue}
        hasEntryAhead={hasEntryAhead}
        onOpen={onOpen}
      />
    </EntryCard>
  );
}
