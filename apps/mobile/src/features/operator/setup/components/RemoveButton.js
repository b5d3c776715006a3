import { useState } from 'react';

import { ConfirmDialog, IconButton } from '../../../../components/ui';

/** Runs `mutation` with `variables` after a confirmation. Other props go to `ConfirmDialog`. */
export function RemoveButton({ label, icon = 'trash-can-outline', mutation, variables, ...props }) {
  const [isConfirming, setIsConfirming] = useState(false);
  const closeDialog = () => setIsConfirming(false);

  function openDialog() {
    mutation.reset();
    setIsConfirming(true);
  }

  return (
    <>
      <IconButton icon={icon} label={label} color="secondaryText" onPress={openDialog} />
      {isConfirming && (
        <ConfirmDialog
          isDestructive
          mutation={mutation}
          onConfirm={() => mutation.mutate(variables, { onSuccess: closeDialog })}
          onClose={closeDialog}
          {...props}
        />
      )}
    </>
  );
}
