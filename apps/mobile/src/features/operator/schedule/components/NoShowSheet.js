import { useBookingActionMutation } from '../../../../api/bookings';
import { useOperatorBookingQuery } from '../../../../api/schedule';
import { Button, ErrorNotice, QuerySection, Sheet, Text } from '../../../../components/ui';
import { showToast } from '../../../../state/toast';
import { describeEntry } from '../entryText';
import { SettlementNotices } from './SettlementNotices';

export function NoShowSheet({ entry, onClose }) {
  const query = useOperatorBookingQuery(entry.id);
  const mutation = useBookingActionMutation(entry, 'mark_no_show');

  function handleSuccess() {
    showToast('บันทึกว่าไม่มาตามนัดแล้ว');
    onClose();
  }

  return (
    <Sheet title="ลูกค้าไม่มาตามนัด?" onClose={onClose}>
      <Text color="secondaryText">{describeEntry(entry)}</Text>
      <QuerySection query={query}>
        {(booking) => (
          <>
            <SettlementNotices
              booking={booking}
              forfeitSatang={booking.cancellationForfeitSatang}
            />
            <Text variant="caption">เวลานี้จะว่างให้คนอื่นจอง หากลูกค้ามาภายหลัง ยังคิดเงินหรือยกเลิกนัดได้</Text>
            <ErrorNotice error={mutation.error} />
            <Button
              needsNetwork
              variant="danger"
              label="ยืนยันว่าไม่มา"
              isLoading={mutation.isPending}
              onPress={() => mutation.mutate(undefined, { onSuccess: handleSuccess })}
            />
          </>
        )}
      </QuerySection>
      <Button variant="text" label="รอลูกค้าต่อ" onPress={onClose} />
    </Sheet>
  );
}
