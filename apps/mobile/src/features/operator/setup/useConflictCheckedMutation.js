import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';

import { hasConflicts } from '../../../api/stores';
import { playSuccessHaptic } from '../../../lib/haptics';
import { showToast } from '../../../state/toast';

async function filterBranchesWithConflicts(branchIds) {
  // A failed check counts as a conflict, so that the list opens and offers a retry.
  const results = await Promise.all(branchIds.map((id) => hasConflicts(id).catch(() => true)));
  return branchIds.filter((_, index) => results[index]);
}

/** Runs `saveMutation` and `onSaved`, then opens Conflicts for each of `branchIds` that has any. */
export function useConflictCheckedMutation(saveMutation, branchIds, onSaved) {
  const navigation = useNavigation();
  const mutation = useMutation({
    async mutationFn(body) {
      await saveMutation.mutateAsync(body);
      return filterBranchesWithConflicts(branchIds);
    },
  });

  function handleSuccess(conflictingBranchIds) {
    playSuccessHaptic();
    showToast('บันทึกแล้ว');
    onSaved?.();
    conflictingBranchIds.forEach((branchId) => navigation.push('Conflicts', { branchId }));
  }

  return { ...mutation, mutate: (body) => mutation.mutate(body, { onSuccess: handleSuccess }) };
}
