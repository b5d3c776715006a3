import { useState } from 'react';

import { showToast } from '../../state/toast';

const MAX_BRANCH_COUNT = 3;

/** `branchIds` is null unless the user is choosing shops to compare. */
export function useComparisonSelection() {
  const [branchIds, setBranchIds] = useState(null);

  function toggleBranch(branchId) {
    if (branchIds.includes(branchId)) {
      setBranchIds(branchIds.filter((id) => id !== branchId));
    } else if (branchIds.length < MAX_BRANCH_COUNT) {
      setBranchIds([...branchIds, branchId]);
    } else {
      showToast(`เปรียบเทียบได้ครั้งละไม่เกิน ${MAX_BRANCH_COUNT} ร้าน`);
    }
  }

  return { branchIds, toggleBranch, toggleSelecting: () => setBranchIds(branchIds ? null : []) };
}
