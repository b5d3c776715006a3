import { useCreateTimeOffMutation } from '../../../../api/timeOff';
import { Screen } from '../../../../components/ui';
import { findById, isActive, listBranchStaff } from '../../workplace/catalog';
import { useWorkplace } from '../../workplace/useWorkplace';
import { EditForm } from '../components/EditForm';
import { TimeOffFields } from '../fields/TimeOffFields';
import { getTimeOffValues } from '../formValues';
import { createTimeOffSchema } from '../schemas';

export function AddTimeOffScreen({ route }) {
  const workplace = useWorkplace();
  const branch = findById(workplace.branches, route.params.branchId);
  const staff = listBranchStaff(workplace.staff, branch.id).filter(isActive);
  const mutation = useCreateTimeOffMutation(branch.id);
  return (
    <Screen title="เพิ่มวันลา">
      <EditForm
        schema={createTimeOffSchema(branch.hours)}
        defaultValues={getTimeOffValues(staff)}
        mutation={mutation}
        affectedBranchIds={[branch.id]}
      >
        {(control) => <TimeOffFields control={control} branch={branch} staff={staff} />}
      </EditForm>
    </Screen>
  );
}
