import { useSaveBranchMutation } from '../../../../api/stores';
import { Screen } from '../../../../components/ui';
import { findById } from '../../workplace/catalog';
import { useWorkplace } from '../../workplace/useWorkplace';
import { EditForm } from '../components/EditForm';
import { ActiveField } from '../fields/ActiveField';
import { BranchFields } from '../fields/BranchFields';
import { getBranchValues } from '../formValues';
import { branchSchema } from '../schemas';

/** Without a `branchId` parameter it adds a branch. */
export function EditBranchScreen({ route }) {
  const workplace = useWorkplace();
  const branch = findById(workplace.branches, route.params?.branchId);
  const mutation = useSaveBranchMutation(workplace.storeId, branch?.id);
  return (
    <Screen title={branch ? 'แก้ไขสาขา' : 'เพิ่มสาขา'}>
      <EditForm
        schema={branchSchema}
        defaultValues={getBranchValues(workplace, branch)}
        mutation={mutation}
        affectedBranchIds={branch && [branch.id]}
      >
        {(control) => (
          <>
            <BranchFields control={control} />
            {branch && <ActiveField control={control} hint="ปิดเพื่อซ่อนสาขาและงดรับจอง" />}
          </>
        )}
      </EditForm>
    </Screen>
  );
}
