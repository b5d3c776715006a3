import { useUpdateStoreMutation } from '../../../../api/stores';
import { Screen } from '../../../../components/ui';
import { useWorkplace } from '../../workplace/useWorkplace';
import { EditForm } from '../components/EditForm';
import { StoreFields } from '../fields/StoreFields';
import { getStoreValues } from '../formValues';
import { storeSchema } from '../schemas';

export function EditStoreScreen() {
  const { store } = useWorkplace();
  const mutation = useUpdateStoreMutation(store.id);
  return (
    <Screen title="ข้อมูลร้าน">
      <EditForm schema={storeSchema} defaultValues={getStoreValues(store)} mutation={mutation}>
        {(control) => <StoreFields control={control} />}
      </EditForm>
    </Screen>
  );
}
