import { z } from 'zod';

import { TextField, useZodForm } from '../../../../components/form';
import { Button } from '../../../../components/ui';
import { formatAmount, formatSatang } from '../../../../lib/money';
import { allowBlank, createSatangSchema, reasonSchema } from '../../../../lib/validation';

function createPriceSchema(bookedPriceSatang) {
  return z
    .object({ finalPriceSatang: createSatangSchema(), priceReason: allowBlank(reasonSchema) })
    .refine((price) => price.priceReason !== null || price.finalPriceSatang === bookedPriceSatang, {
      path: ['priceReason'],
      message: 'กรุณาระบุเหตุผลที่เปลี่ยนราคา',
    });
}

export function PriceForm({ booking, price, onSubmit }) {
  const form = useZodForm(createPriceSchema(booking.priceSatang), {
    finalPriceSatang: formatAmount(price.finalPriceSatang ?? booking.priceSatang),
    priceReason: price.priceReason ?? '',
  });
  return (
    <>
      <TextField
        control={form.control}
        name="finalPriceSatang"
        label="ราคาจริง"
        hint={`${booking.serviceName} จองไว้ ${formatSatang(booking.priceSatang)}`}
        unit="บาท"
        inputMode="decimal"
        selectTextOnFocus
      />
      <TextField
        control={form.control}
        name="priceReason"
        label="เหตุผลที่เปลี่ยนราคา"
        hint="ลูกค้าจะเห็นในใบเสร็จ"
        placeholder="เช่น ใช้บริการเพิ่ม"
      />
      <Button
        variant="primary"
        label="ใช้ราคานี้"
        onPress={form.handleSubmit((values) => onSubmit(values))}
      />
    </>
  );
}
