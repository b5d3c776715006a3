import { ChangeConfirmation } from './ChangeConfirmation';
import { SettlementNotices } from './SettlementNotices';
import { useBookingActionMutation } from '../../../../api/bookings';
import { useOperatorBookingQuery } from '../../../../api/schedule';
import { Button, ErrorNotice, QuerySection, Sheet, Text } from '../../../../components/ui';
import { ReasonField, useReasonForm } from '../../workplace/components/ReasonField';
import { describeEntry } from '../entryText';

const COMMON_REASONS = ['ลูกค้าขอยกเลิก', 'จองซ้ำ', 'ผู้ให้บริการไม่ว่าง', 'ร้านปิด'];

function CancelForm({ booking, mutation }) {
  const form = useReasonForm();
  return (
    <>
      <ReasonField
        control={form.control}
        commonReasons={COMMON_REASONS}
        label="เหตุผลที่ยกเลิก"
        hint={booking.customerId && 'ลูกค้าจะเห็นเหตุผลนี้'}
      />
      <SettlementNotices
        booking={booking}
        forfeitSatang={booking.customerId ? 0 : booking.heldSatang}
        forfeitReason="เพราะลบบัญชีไปแล้ว จึงไม่มีกระเป๋าเงินให้คืน"
      />
      <ErrorNotice error={mutation.error} />
      <Button
        needsNetwork
        variant="danger"
        label="ยืนยันการยกเลิก"
        isLoading={mutation.isPending}
        onPress={form.handleSubmit((body) => mutation.mutate(body))}
      />
    </>
  );
}

export function CancelSheet({ entry, onClose }) {
  const query = useOperatorBookingQuery(entry.id);
  const mutation = useBookingActionMutation(entry, 'cancel_by_store');
  if (mutation.isSuccess) {
    return <ChangeConfirmation title="ยกเลิกนัดแล้ว" booking={mutation.data} onClose={onClose} />;
  }
  return (
    <Sheet title="ยกเลิกนัดนี้?" onClose={onClose}>
      <Text color="secondaryText">{describeEntry(entry)}</Text>
      <QuerySection query={query}>
        {(booking) => <CancelForm booking={booking} mutation={mutation} />}
      </QuerySection>
    </Sheet>
  );
}
