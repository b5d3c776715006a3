import { useState } from 'react';

import { useTimeOffQuery } from '../../../../api/timeOff';
import { Screen, ScrollBody } from '../../../../components/ui';
import { findById, isActive, listBranchStaff } from '../../workplace/catalog';
import { BranchFilter } from '../../workplace/components/BranchFilter';
import { useWorkplace } from '../../workplace/useWorkplace';
import { ClosedDateSection } from '../components/ClosedDateSection';
import { BranchGate } from '../components/SetupGates';
import { TimeOffSection } from '../components/TimeOffSection';

function AvailabilityBody({ workplace }) {
  const { branches } = workplace;
  const [branchId, setBranchId] = useState(workplace.branch.id);
  const timeOffQuery = useTimeOffQuery(branchId);
  const branch = findById(branches, branchId);
  const staff = listBranchStaff(workplace.staff, branchId);
  return (
    <ScrollBody onRefresh={timeOffQuery.refetch}>
      {branches.length > 1 && (
        <BranchFilter branches={branches} value={branchId} onChange={setBranchId} />
      )}
      <ClosedDateSection key={branchId} branch={branch} />
      {staff.some(isActive) && (
        <TimeOffSection branch={branch} staff={staff} query={timeOffQuery} />
      )}
    </ScrollBody>
  );
}

export function AvailabilityScreen() {
  const workplace = useWorkplace();
  return (
    <Screen title="วันหยุดและวันลา">
      <BranchGate setup={workplace}>
        <AvailabilityBody workplace={workplace} />
      </BranchGate>
    </Screen>
  );
}
