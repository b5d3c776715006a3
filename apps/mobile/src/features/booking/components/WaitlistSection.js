import { useLeaveWaitlistMutation, useWaitlistQuery } from '../../../api/availability';
import { Avatar, ListCard, ListRow, TextLink } from '../../../components/ui';
import { formatRelativeDate } from '../../../lib/dates';
import { joinParts } from '../../../lib/text';
import { useSocketEvent } from '../../../realtime/useSocketEvent';
import { showErrorToast } from '../../../state/toast';

export function WaitlistSection() {
  const { data: entries, refetch } = useWaitlistQuery();
  const leaveMutation = useLeaveWaitlistMutation();
  useSocketEvent('notification:new', ({ kind }) => kind === 'waitlist' && refetch());
  if (!entries?.length) {
    return null;
  }
  return (
    <ListCard>
      {entries.map((entry) => (
        <ListRow
          key={entry.id}
          title={`รอเวลาว่าง ${formatRelativeDate(entry.businessDate)}`}
          subtitle={joinParts(entry.serviceName, entry.staffName, entry.store.name)}
          leading={<Avatar icon="bell-outline" tone="warning" />}
          trailing={
            <TextLink
              label="เลิกรอ"
              onPress={() => leaveMutation.mutate(entry.id, { onError: showErrorToast })}
            />
          }
        />
      ))}
    </ListCard>
  );
}
