import { useWatch } from 'react-hook-form';
import { z } from 'zod';

import { CustomerIdentity } from './CustomerIdentity';
import { FormBody, TextField, useZodForm } from '../../../../components/form';
import { Card, Divider, SegmentedControl, SummaryRow } from '../../../../components/ui';
import { reasonSchema } from '../../../../lib/validation';

const SIGN_OPTIONS = [
  { value: 1, label: 'เพิ่มให้' },
  { value: -1, label: 'หักออก' },
];

/**
 * Adds to or subtracts from `currentAmount`, which is in satang or in points.
 * `onSubmit` receives the signed `delta` and the `reason`.
 */
export function AdjustmentForm({
  customer,
  currentAmount,
  amountSchema,
  amountFieldProps,
  formatAmount,
  mutation,
  onSubmit,
}) {
  const schema = z
    .object({ sign: z.number(), amount: amountSchema, reason: reasonSchema })
    .refine((values) => currentAmount + values.sign * values.amount >= 0, {
      path: ['amount'],
      message: `หักได้ไม่เกิน ${formatAmount(currentAmount)}`,
    });
  const form = useZodForm(schema, { sign: 1, amount: '', reason: '' });
  const { sign, amount: amountText } = useWatch({ control: form.control });
  const delta = sign * (amountSchema.safeParse(amountText).data ?? 0);
  const newAmount = currentAmount + delta;

  function handleSignChange(newSign) {
    form.setValue('sign', newSign);
    form.clearErrors('amount');
  }

  return (
    <FormBody
      form={form}
      mutation={mutation}
      submitLabel="ยืนยันการปรับ"
      onSubmit={({ reason }) => onSubmit({ delta, reason })}
    >
      <Card>
        <CustomerIdentity customer={customer} />
        <Divider />
        <SummaryRow label="ตอนนี้มี" value={formatAmount(currentAmount)} />
        <SummaryRow
          isTotal
          label="หลังปรับ"
          value={formatAmount(newAmount)}
          valueColor={newAmount < 0 ? 'error' : 'heading'}
        />
      </Card>
      <Card gap="lg">
        <SegmentedControl options={SIGN_OPTIONS} value={sign} onChange={handleSignChange} />
        <TextField control={form.control} name="amount" {...amountFieldProps} />
        <TextField
          control={form.control}
          name="reason"
          label="เหตุผล"
          placeholder="เช่น ยอดยกมาจากสมุดของร้าน"
          hint="ลูกค้าจะได้รับการแจ้งเตือนและเห็นเหตุผลนี้"
        />
      </Card>
    </FormBody>
  );
}
