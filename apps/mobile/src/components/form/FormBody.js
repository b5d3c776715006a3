import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { useFormState } from 'react-hook-form';

import { Button, ConfirmDialog, ErrorNotice, Footer, ScrollBody, Text } from '../ui';

function DiscardGuard({ hasUnsavedChanges }) {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState(null);
  usePreventRemove(hasUnsavedChanges, ({ data }) => setBlockedAction(data.action));
  return (
    blockedAction && (
      <ConfirmDialog
        isDestructive
        title="ออกโดยไม่บันทึก?"
        message="ข้อมูลที่กรอกไว้ในหน้านี้จะหายไป"
        confirmLabel="ออกโดยไม่บันทึก"
        cancelLabel="กรอกต่อ"
        onConfirm={() => navigation.dispatch(blockedAction)}
        onClose={() => setBlockedAction(null)}
      />
    )
  );
}

/**
 * The body and footer of a `Screen` that is a form. `onSubmit` receives the parsed values and
 * starts `mutation`. Leaving with unsaved changes asks first, unless `isDraftStored`.
 */
export function FormBody({
  form,
  mutation,
  submitLabel = 'บันทึก',
  isDraftStored,
  onSubmit,
  children,
}) {
  const { isDirty, errors } = useFormState({ control: form.control });
  return (
    <>
      <ScrollBody>{children}</ScrollBody>
      <Footer>
        <ErrorNotice error={mutation.error} />
        {Object.keys(errors).length > 0 && (
          <Text variant="caption" color="error" align="center">
            ยังมีช่องที่ต้องแก้ไข กรุณาดูคำแนะนำใต้ช่องนั้น
          </Text>
        )}
        <Button
          needsNetwork
          label={submitLabel}
          isLoading={mutation.isPending}
          onPress={form.handleSubmit((values) => onSubmit(values))}
        />
      </Footer>
      <DiscardGuard
        hasUnsavedChanges={isDirty && !isDraftStored && !mutation.isPending && !mutation.isSuccess}
      />
    </>
  );
}
