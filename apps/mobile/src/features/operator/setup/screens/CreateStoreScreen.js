import { useSaveUnfinishedStoreMutation, useUnfinishedStoreQuery } from '../../../../api/stores';
import { OnboardingForm } from '../components/OnboardingForm';
import { OnboardingStep } from '../components/OnboardingStep';
import { StoreFields } from '../fields/StoreFields';
import { getStoreValues } from '../formValues';
import { storeSchema } from '../schemas';

/** Each first-run step updates the row that it saved before, so repeating it creates no duplicate. */
export function CreateStoreScreen({ navigation }) {
  const query = useUnfinishedStoreQuery();
  const mutation = useSaveUnfinishedStoreMutation(query.data?.id);
  return (
    <OnboardingStep step={1} query={query}>
      {(store) => (
        <OnboardingForm
          heading="ร้านของคุณชื่ออะไร"
          message={store ? 'เราเก็บข้อมูลที่กรอกไว้ให้แล้ว ทำต่อได้เลย' : 'เพียง 4 ขั้นตอนก็รับจองได้ แก้ไขภายหลังได้'}
          schema={storeSchema}
          defaultValues={getStoreValues(store)}
          mutation={mutation}
          onSaved={({ id }) => navigation.navigate('FirstBranch', { storeId: id })}
        >
          {(control) => <StoreFields control={control} />}
        </OnboardingForm>
      )}
    </OnboardingStep>
  );
}
