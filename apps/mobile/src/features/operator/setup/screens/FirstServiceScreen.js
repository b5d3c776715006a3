import { useSaveServiceMutation, useStoreSetupQuery } from '../../../../api/stores';
import { OnboardingForm } from '../components/OnboardingForm';
import { OnboardingStep } from '../components/OnboardingStep';
import { ServiceFields } from '../fields/ServiceFields';
import { getServiceValues } from '../formValues';
import { serviceSchema } from '../schemas';

export function FirstServiceScreen({ navigation, route }) {
  const { storeId } = route.params;
  const query = useStoreSetupQuery(storeId);
  const service = query.data?.services[0];
  const mutation = useSaveServiceMutation(storeId, service?.id);
  return (
    <OnboardingStep step={3} query={query}>
      {(setup) => (
        <OnboardingForm
          heading="ลูกค้าจองอะไรได้บ้าง"
          message="เริ่มจาก 1 บริการ แล้วเพิ่มอีกได้ภายหลัง"
          schema={serviceSchema}
          defaultValues={{ ...getServiceValues(setup, service), active: true }}
          mutation={mutation}
          onSaved={() => navigation.navigate('FirstStaff', { storeId })}
        >
          {(control) => <ServiceFields control={control} setup={setup} />}
        </OnboardingForm>
      )}
    </OnboardingStep>
  );
}
