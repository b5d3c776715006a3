import { useSaveStaffMutation } from '../../../../api/stores';
import { Screen } from '../../../../components/ui';
import { findById } from '../../workplace/catalog';
import { useWorkplace } from '../../workplace/useWorkplace';
import { EditForm } from '../components/EditForm';
import { StaffFormGate } from '../components/SetupGates';
import { ActiveField } from '../fields/ActiveField';
import { StaffFields } from '../fields/StaffFields';
import { getStaffValues } from '../formValues';
import { staffSchema } from '../schemas';

/** Edits the staff member with the `staffId` parameter, or adds one at the branch with `branchId`. */
export function EditStaffScreen({ route }) {
  const workplace = useWorkplace();
  const { staffId, branchId = workplace.branch?.id } = route.params ?? {};
  const staffMember = findById(workplace.staff, staffId);
  const mutation = useSaveStaffMutation(workplace.storeId, staffMember?.id);
  return (
    <Screen title={staffMember ? 'แก้ไขผู้ให้บริการ' : 'เพิ่มผู้ให้บริการ'}>
      <StaffFormGate setup={workplace}>
        <EditForm
          schema={staffSchema}
          defaultValues={getStaffValues(workplace, staffMember, branchId)}
          mutation={mutation}
          affectedBranchIds={staffMember && [staffMember.branchId]}
        >
          {(control) => (
            <>
              <StaffFields control={control} setup={workplace} staffMember={staffMember} />
              {staffMember && <ActiveField control={control} hint="ปิดเมื่อลาออก ประวัติยังอยู่ครบ" />}
            </>
          )}
        </EditForm>
      </StaffFormGate>
    </Screen>
  );
}
