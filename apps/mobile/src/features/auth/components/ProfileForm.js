import { z } from 'zod';

import { FormBody, PhoneField, TextField, useZodForm } from '../../../components/form';
import { Card } from '../../../components/ui';
import { createNameSchema, mobileNumberSchema } from '../../../lib/validation';

const schema = z.object({ name: createNameSchema('กรุณากรอกชื่อ'), phone: mobileNumberSchema });

/** `header` and `children` go above and below the fields. Other props go to `FormBody`. */
export function ProfileForm({ user, header, children, ...props }) {
  const form = useZodForm(schema, { name: user.name ?? '', phone: user.phone ?? '' });
  return (
    <FormBody form={form} {...props}>
      {header}
      <Card gap="lg">
        <TextField control={form.control} name="name" label="ชื่อหรือชื่อเล่น" autoComplete="name" />
        <PhoneField
          control={form.control}
          name="phone"
          label="เบอร์มือถือ"
          hint="ร้านจะใช้เบอร์นี้ติดต่อเรื่องนัดของคุณ"
        />
      </Card>
      {children}
    </FormBody>
  );
}
