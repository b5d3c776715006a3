import { useState } from 'react';

import { Button, ConfirmDialog } from '../../../components/ui';
import { useTopupDraft } from '../useTopupDraft';

/** Shows nothing unless the store has a top-up draft. */
export function DiscardDraftButton({ storeId }) {
  const { hasDraft, discardDraft } = useTopupDraft(storeId);
  const [isDialogOpen, setIsDialogOpen] = useState(false);

  function handleConfirm() {
    discardDraft();
    setIsDialogOpen(false);
  }

  return (
    <>
      {hasDraft && (
        <Button variant="text" label="ล้างรายการนี้" onPress={() => setIsDialogOpen(true)} />
      )}
      {isDialogOpen && (
        <ConfirmDialog
          isDestructive
          title="ล้างรายการเติมเงิน?"
          message="หากโอนเงินไปแล้ว เงินจะยังไม่เข้ากระเป๋าจนกว่าร้านจะได้รับสลิป"
          confirmLabel="ยืนยันการล้าง"
          onConfirm={handleConfirm}
          onClose={() => setIsDialogOpen(false)}
        />
      )}
    </>
  );
}
