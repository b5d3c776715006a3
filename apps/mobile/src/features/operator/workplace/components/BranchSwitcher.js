import { useState } from 'react';

import { OptionSheet, Text, TextLink } from '../../../../components/ui';
import { selectWorkplace } from '../../../../state/operatorSelection';
import { useWorkplace } from '../useWorkplace';

/** Goes under the title of a `TabHeader`. The store has at least one branch. */
export function BranchSwitcher() {
  const { storeId, branch, branches } = useWorkplace();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  if (branches.length === 1) {
    return (
      <Text variant="caption" numberOfLines={1}>
        {branch.name}
      </Text>
    );
  }
  return (
    <>
      <TextLink
        label={branch.name}
        numberOfLines={1}
        trailingIcon="chevron-down"
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <OptionSheet
          title="เลือกสาขา"
          options={branches.map(({ id, name, address, active }) => ({
            value: id,
            label: name,
            detail: active ? address : 'ปิดใช้งาน',
          }))}
          value={branch.id}
          onChange={(branchId) => selectWorkplace({ storeId, branchId })}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
