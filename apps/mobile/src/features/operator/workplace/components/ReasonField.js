import { useController } from 'react-hook-form';
import { z } from 'zod';

import { TextField, useZodForm } from '../../../../components/form';
import { Chip, Grid } from '../../../../components/ui';
import { reasonSchema } from '../../../../lib/validation';

const MIN_CHIP_WIDTH = 140;

const schema = z.object({ reason: reasonSchema });

export const useReasonForm = () => useZodForm(schema, { reason: '' });

/** The field of a `useReasonForm`, which a tap on one of `commonReasons` fills in. */
export function ReasonField({ control, commonReasons, label, hint }) {
  const { field } = useController({ control, name: 'reason' });
  return (
    <>
      <Grid role="radiogroup" aria-label="เหตุผลที่ใช้บ่อย" minColumnWidth={MIN_CHIP_WIDTH}>
        {commonReasons.map((reason) => (
          <Chip
            key={reason}
            isTile
            label={reason}
            isSelected={reason === field.value}
            onPress={() => field.onChange(reason)}
          />
        ))}
      </Grid>
      <TextField
        control={control}
        name="reason"
        label={label}
        hint={hint}
        placeholder="เลือกจากด้านบน หรือพิมพ์เอง"
      />
    </>
  );
}
