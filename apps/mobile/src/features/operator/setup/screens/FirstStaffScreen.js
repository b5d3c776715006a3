import { useSaveStaffMutation, useStoreSetupQuery } from '../../../../api/stores';
import { playSuccessHaptic } from '../../../../lib/haptics';
import { OnboardingForm } from '../components/OnboardingForm';
import { OnboardingStep } from '../components/OnboardingStep';
import { StaffFormGate } from '../components/SetupGates';
import { StaffFields } from '../fields/StaffFields';
import { getStaffValues } from '../formValues';
import { staffSchema } from '../schemas';

export function FirstStaffScreen({ navigation, route }) {
  const { storeId } = route.params;
  const query = useStoreSetupQuery(storeId);
  const staffMember = query.data?.staff[0];
  const mutation = useSaveStaffMutation(storeId, staffMember?.id);

  function handleSaved() {
    playSuccessHaptic();
    navigation.reset({ routes: [{ name: 'StoreReady', params: { storeId } }] });
  }

  return (
    <OnboardingStep step={4} query={query}>
      {(setup) => (
        <StaffFormGate setup={setup}>
          <OnboardingForm
            heading="ใครเป็นผู้ให้บริการ"
            message="หากคุณทำเองคนเดียว ใส่ชื่อของคุณได้เลย"
            submitLabel="เปิดรับจอง"
            schema={staffSchema}
            defaultValues={getStaffValues(setup, staffMember, setup.branches[0]?.id)}
            mutation={mutation}
            onSaved={handleSaved}
          >
            {(control) => <StaffFields control={control} setup={setup} staffMember={staffMember} />}
          </OnboardingForm>
        </StaffFormGate>
      )}
    </OnboardingStep>
  );
}
