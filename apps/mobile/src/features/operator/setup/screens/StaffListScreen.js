import { useState } from 'react';

import { Screen } from '../../../../components/ui';
import { joinParts } from '../../../../lib/text';
import { listBranchStaff } from '../../workplace/catalog';
import { BranchFilter } from '../../workplace/components/BranchFilter';
import { useWorkplace } from '../../workplace/useWorkplace';
import { CatalogList, CatalogRow } from '../components/CatalogList';
import { formatWeekdays } from '../hours';

export function StaffListScreen({ navigation }) {
  const { branch, branches, services } = useWorkplace();
  const [selectedBranchId, setSelectedBranchId] = useState(null);
  const branchId = selectedBranchId ?? branch?.id;

  function renderStaffMember(staffMember) {
    const { serviceIds, workingWeekdays } = staffMember;
    const serviceCount = services.filter(
      ({ id, active }) => active && serviceIds.includes(id),
    ).length;
    return (
      <CatalogRow
        row={staffMember}
        subtitle={joinParts(
          formatWeekdays(workingWeekdays),
          serviceCount > 0 && `${serviceCount} บริการ`,
        )}
        warning={serviceCount === 0 && 'ยังไม่ได้เลือกบริการ'}
        onPress={() => navigation.navigate('EditStaff', { staffId: staffMember.id })}
      />
    );
  }

  return (
    <Screen title="ผู้ให้บริการ">
      <CatalogList
        header={
          branches.length > 1 && (
            <BranchFilter branches={branches} value={branchId} onChange={setSelectedBranchId} />
          )
        }
        selectRows={({ staff }) => listBranchStaff(staff, branchId)}
        renderItem={renderStaffMember}
        emptyStateProps={{
          icon: 'account-outline',
          title: 'ยังไม่มีผู้ให้บริการ',
          message: 'ต้องมีอย่างน้อย 1 คนจึงจะรับจองได้',
        }}
        addLabel="เพิ่มผู้ให้บริการ"
        onAddPress={() => navigation.navigate('EditStaff', branchId && { branchId })}
      />
    </Screen>
  );
}
