import { useSaveServiceMutation } from '../../../../api/stores';
import { Screen } from '../../../../components/ui';
import { findById, listServiceStaff } from '../../workplace/catalog';
import { useWorkplace } from '../../workplace/useWorkplace';
import { EditForm } from '../components/EditForm';
import { ActiveField } from '../fields/ActiveField';
import { ServiceFields } from '../fields/ServiceFields';
import { getServiceValues } from '../formValues';
import { serviceSchema } from '../schemas';

/** Without a `serviceId` parameter it adds a service. */
export function EditServiceScreen({ route }) {
  const workplace = useWorkplace();
  const service = findById(workplace.services, route.params?.serviceId);
  const mutation = useSaveServiceMutation(workplace.storeId, service?.id);
  const serviceStaff = listServiceStaff(workplace.staff, service?.id);
  return (
    <Screen title={service ? 'แก้ไขบริการ' : 'เพิ่มบริการ'}>
      <EditForm
        schema={serviceSchema}
        defaultValues={getServiceValues(workplace, service)}
        mutation={mutation}
        affectedBranchIds={[...new Set(serviceStaff.map(({ branchId }) => branchId))]}
      >
        {(control) => (
          <>
            <ServiceFields control={control} setup={workplace} />
            {service && <ActiveField control={control} hint="ปิดเพื่องดรับจอง นัดเดิมยังอยู่" />}
          </>
        )}
      </EditForm>
    </Screen>
  );
}
