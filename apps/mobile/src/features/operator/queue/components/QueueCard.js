import { Card } from '../../../../components/ui';
import { isBookingActive } from '../../../booking/statuses';
import { EntryCard } from '../../schedule/components/EntryCard';
import { EntryLink } from '../../schedule/components/EntrySummary';
import { QueueButtons } from '../../schedule/components/QueueButtons';

// Calling an entry of an earlier day would alert a customer who has long gone home.
const omitCallAction = (entry) => ({
  ...entry,
  actions: entry.actions.filter((action) => action !== 'call'),
});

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
        entry={isOverdue ? omitCallAction(entry) : entry}
        hasEntryAhead={hasEntryAhead}
        onOpen={onOpen}
      />
    </EntryCard>
  );
}
