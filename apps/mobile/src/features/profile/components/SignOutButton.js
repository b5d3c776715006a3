import { useState } from 'react';

import { Button, ConfirmDialog, Notice } from '../../../components/ui';
import { useOutboxStore } from '../../../state/outbox';
import { useSignOutMutation } from '../../auth/useSignOutMutation';

export function SignOutButton() {
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const unsentCount = useOutboxStore((state) => state.messages.length);
  const mutation = useSignOutMutation();
  return (
    <>
      <Button
        variant="outline"
        icon="logout"
        label="ออกจากระบบ"
        onPress={() => setIsDialogOpen(true)}
      />
      {isDialogOpen && (
        <ConfirmDialog
          title="ออกจากระบบ?"
          message="การจอง ยอดเงิน และแต้มยังอยู่ครบ แต่เครื่องนี้จะไม่เตือนนัดจนกว่าคุณจะเข้าสู่ระบบอีกครั้ง"
          confirmLabel="ออกจากระบบ"
          mutation={mutation}
          onConfirm={mutation.mutate}
          onClose={() => setIsDialogOpen(false)}
        >
          {unsentCount > 0 && (
            <Notice tone="warning">{`ข้อความแชท ${unsentCount} ข้อความที่ยังไม่ได้ส่งจะหายไป`}</Notice>
          )}
        </ConfirmDialog>
      )}
    </>
  );
}
