import { useWatch } from 'react-hook-form';
import { z } from 'zod';

import { useReviewTopupMutation } from '../../../../api/topups';
import { TextField, useSubmitAndGoBack, useZodForm } from '../../../../components/form';
import { Button, Chip, ErrorNotice, Grid } from '../../../../components/ui';
import { reasonSchema } from '../../../../lib/validation';
import { useWorkplace } from '../../workplace/useWorkplace';

const MIN_CHIP_WIDTH = 140;
const COMMON_REASONS = ['ไม่พบยอดเงินเข้า', 'ยอดเงินไม่ตรง', 'รูปสลิปไม่ชัด', 'โอนผิดบัญชี'];

const schema = z.object({ reason: reasonSchema });

export function RejectForm({ topup }) {
  const { storeId } = useWorkplace();
  const mutation = useReviewTopupMutation(storeId, topup.id, 'reject');
  const { control, setValue, handleSubmit } = useZodForm(schema, { reason: '' });
  const currentReason = useWatch({ control, name: 'reason' });
  const rejectTopup = useSubmitAndGoBack(mutation, 'แจ้งเหตุผลให้ลูกค้าแล้ว');

  return (
    <>
      <Grid role="radiogroup" minColumnWidth={MIN_CHIP_WIDTH}>
        {COMMON_REASONS.map((reason) => (
          <Chip
            key={reason}
            isTile
            label={reason}
            isSelected={reason === currentReason}
            onPress={() => setValue('reason', reason, { shouldValidate: true })}
          />
        ))}
      </Grid>
      <TextField
        control={control}
        name="reason"
        label="เหตุผล"
        placeholder="เลือกจากด้านบน หรือพิมพ์เอง"
        hint="ลูกค้าจะเห็นเหตุผลนี้ และส่งสลิปใหม่ได้"
      />
      <ErrorNotice error={mutation.error} />
      <Button
        needsNetwork
        variant="danger"
        label="ยืนยันไม่อนุมัติ"
        isLoading={mutation.isPending}
        onPress={handleSubmit(rejectTopup)}
      />
    </>
  );
}
