import { useWatch } from 'react-hook-form';
import { z } from 'zod';

import { ChangeConfirmation } from './ChangeConfirmation';
import { SettlementNotices } from './SettlementNotices';
import { useBookingActionMutation } from '../../../../api/bookings';
import { useOperatorBookingQuery } from '../../../../api/schedule';
import { TextField, useZodForm } from '../../../../components/form';
import {
  Button,
  Chip,
  ErrorNotice,
  QuerySection,
  Row,
  Sheet,
  Text,
} from '../../../../components/ui';
import { reasonSchema } from '../../../../lib/validation';
import { describeEntry } from '../entryText';

const COMMON_REASONS = ['ลูกค้าขอยกเลิก', 'ร้านปิด', 'ผู้ให้บริการไม่ว่าง'];

const schema = z.object({ reason: reasonSchema });

function CancelForm({ booking, mutation }) {
  const { control, setValue, handleSubmit } = useZodForm(schema, { reason: '' });
  const currentReason = useWatch({ control, name: 'reason' });
  return (
    <>
      <TextField
        control={control}
        name="reason"
        label="เหตุผลที่ยกเลิก"
        hint={booking.customerId && 'ลูกค้าจะเห็นข้อความนี้'}
        placeholder="พิมพ์เอง หรือเลือกด้านล่าง"
      />
      <Row wrap role="radiogroup" aria-label="เหตุผลที่ใช้บ่อย">
        {COMMON_REASONS.map((reason) => (
          <Chip
            key={reason}
            label={reason}
            isSelected={reason === currentReason}
            onPress={() => setValue('reason', reason, { shouldValidate: true })}
          />
        ))}
      </Row>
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
        onPress={handleSubmit((body) => mutation.mutate(body))}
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
