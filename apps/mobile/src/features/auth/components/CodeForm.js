import { useMutation } from '@tanstack/react-query';
import { differenceInSeconds } from 'date-fns/differenceInSeconds';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { z } from 'zod';

import { useAdapters } from '../../../adapters/context';
import { createEmailSession, useSendEmailCodeMutation } from '../../../api/accounts';
import { TextField, useZodForm } from '../../../components/form';
import { Button, Card, ErrorNotice, Footer, ScrollBody } from '../../../components/ui';
import { extractDigits } from '../../../lib/numbers';
import { useCurrentTime } from '../../../lib/useCurrentTime';
import { showErrorToast, showToast } from '../../../state/toast';
import { spacing, typography } from '../../../theme';
import { startSession } from '../session';
import { FormIntro } from './FormIntro';

const CODE_LENGTH = 6;
const RESEND_INTERVAL_SECONDS = 60;

const schema = z.object({ code: z.string().length(CODE_LENGTH, 'กรุณากรอกรหัสให้ครบ 6 หลัก') });

function ResendButton({ email }) {
  const now = useCurrentTime(1000);
  const [sentAt, setSentAt] = useState(now);
  const mutation = useSendEmailCodeMutation();
  const remainingSeconds = RESEND_INTERVAL_SECONDS - differenceInSeconds(now, sentAt);

  function handleSent() {
    setSentAt(Date.now());
    showToast('ส่งรหัสใหม่แล้ว');
  }

  return (
    <Button
      variant="outline"
      label={remainingSeconds > 0 ? `ขอรหัสใหม่ได้ใน ${remainingSeconds} วินาที` : 'ขอรหัสใหม่'}
      disabled={remainingSeconds > 0}
      isLoading={mutation.isPending}
      onPress={() => mutation.mutate({ email }, { onSuccess: handleSent, onError: showErrorToast })}
    />
  );
}

export function CodeForm({ email, onEmailChange, onSignedIn }) {
  const adapters = useAdapters();
  const form = useZodForm(schema, { code: '' });
  const mutation = useMutation({
    mutationFn: async ({ code }) =>
      startSession(adapters, await createEmailSession({ email, code })),
  });
  const handleSubmit = form.handleSubmit((values) =>
    mutation.mutate(values, { onSuccess: onSignedIn }),
  );

  return (
    <>
      <ScrollBody>
        <FormIntro
          icon="email-check-outline"
          title="กรอกรหัสจากอีเมล"
          message={`เราส่งรหัสไปแล้วที่\n${email}`}
        />
        <Card>
          <TextField
            control={form.control}
            name="code"
            label="รหัส 6 หลัก"
            hint={'รหัสใช้ได้ 10 นาที\nหากไม่พบอีเมล ลองดูในจดหมายขยะ'}
            inputMode="numeric"
            autoComplete="one-time-code"
            autoFocus
            style={styles.codeInput}
            formatText={(text) => extractDigits(text).slice(0, CODE_LENGTH)}
            onSubmitEditing={handleSubmit}
          />
        </Card>
        <ResendButton email={email} />
        <Button variant="text" label="เปลี่ยนอีเมล" onPress={onEmailChange} />
      </ScrollBody>
      <Footer>
        <ErrorNotice error={mutation.error} />
        <Button
          needsNetwork
          label="ยืนยันรหัส"
          isLoading={mutation.isPending}
          onPress={handleSubmit}
        />
      </Footer>
    </>
  );
}

const styles = StyleSheet.create({
  codeInput: {
    fontFamily: typography.title.fontFamily,
    fontSize: typography.title.fontSize,
    letterSpacing: spacing.sm,
    textAlign: 'center',
  },
});
