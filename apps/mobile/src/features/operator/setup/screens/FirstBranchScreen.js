import { useSaveBranchMutation, useStoreSetupQuery } from '../../../../api/stores';
import { OnboardingForm } from '../components/OnboardingForm';
import { OnboardingStep } from '../components/OnboardingStep';
import { BranchFields } from '../fields/BranchFields';
import { getBranchValues } from '../formValues';
import { branchSchema } from '../schemas';

export function FirstBranchScreen({ navigation, route }) {
  const { storeId } = route.params;
  const query = useStoreSetupQuery(storeId);
  const branch = query.data?.branches[0];
  const mutation = useSaveBranchMutation(storeId, branch?.id);
  return (
    <OnboardingStep step={2} query={query}>
      {(setup) => (
        <OnboardingForm
          heading="ร้านอยู่ที่ไหน เปิดกี่โมง"
          message="หากมีหลายสาขา เพิ่มสาขาอื่นได้ภายหลัง"
          schema={branchSchema}
          defaultValues={{ ...getBranchValues(setup, branch), active: true }}
          mutation={mutation}
          onSaved={() => navigation.navigate('FirstService', { storeId })}
        >
          {(control) => <BranchFields control={control} />}
        </OnboardingForm>
      )}
    </OnboardingStep>
  );
}
