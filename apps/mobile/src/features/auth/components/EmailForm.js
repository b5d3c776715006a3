import { z } from 'zod';

import { FormIntro } from './FormIntro';
import { useSendEmailCodeMutation } from '../../../api/accounts';
import { TextField, useZodForm } from '../../../components/form';
import { Button, Card, ErrorNotice, Footer, ScrollBody } from '../../../components/ui';

const schema = z.object({
  email: z.string().trim().pipe(z.email('กรุณากรอกอีเมลให้ครบ เช่น mali@gmail.com')),
});

export function EmailForm({ defaultEmail, onCodeSent }) {
  const form = useZodForm(schema, { email: defaultEmail });
  const mutation = useSendEmailCodeMutation();
  const handleSubmit = form.handleSubmit((body) =>
    mutation.mutate(body, {
      onSuccess: () => onCodeSent(body.email),
      // The code that was sent less than a minute ago is still valid.
      onError: (error) => error.code === 'code_resend_too_soon' && onCodeSent(body.email),
    }),
  );

  return (
    <>
      <ScrollBody>
        <FormIntro
          icon="email-outline"
          title="กรอกอีเมลของคุณ"
          message={'เราจะส่งรหัส 6 หลักไปให้\nไม่ต้องจำรหัสผ่าน'}
        />
        <Card>
          <TextField
            control={form.control}
            name="email"
            label="อีเมล"
            placeholder="เช่น mali@gmail.com"
            inputMode="email"
            autoComplete="email"
            autoCapitalize="none"
            autoCorrect={false}
            onSubmitEditing={handleSubmit}
          />
        </Card>
      </ScrollBody>
      <Footer>
        <ErrorNotice error={mutation.error} />
        <Button needsNetwork label="ส่งรหัส" isLoading={mutation.isPending} onPress={handleSubmit} />
      </Footer>
    </>
  );
}
