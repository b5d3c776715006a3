import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { ConfirmDialog, IconButton } from '../../../../components/ui';
import { spacing } from '../../../../theme';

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
      <View style={styles.button}>
        <IconButton icon={icon} label={label} color="secondaryText" onPress={openDialog} />
      </View>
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

const styles = StyleSheet.create({
  // Aligns the icon, rather than its touch target, with the end of the row.
  button: { marginRight: -spacing.md },
});
