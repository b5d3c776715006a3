import { usePreventRemove } from '@react-navigation/native';

import { formatServicePrice } from '../../../../lib/money';
import { SelectionCard } from '../../../booking/components/SelectionCard';
import { SlotPicker } from '../../../booking/components/SlotPicker';
import { useWorkplace } from '../../workplace/useWorkplace';

export function BookingTimeStep({
  details: { serviceId, staffId },
  initialDate,
  mutation,
  onSubmit,
  onBack,
}) {
  const { branch, services, staff } = useWorkplace();
  const service = services.find(({ id }) => id === serviceId);
  const isSubmitting = mutation.isPending || mutation.isSuccess;
  usePreventRemove(!isSubmitting, onBack);
  return (
    <SlotPicker
      source={{ isOperator: true, branchId: branch.id, serviceId, staffId }}
      initialDate={initialDate}
      durationMin={service.durationMin}
      footerTitle={formatServicePrice(service)}
      submitLabel="บันทึกนัด"
      isSubmitting={isSubmitting}
      error={mutation.error}
      onSubmit={onSubmit}
    >
      <SelectionCard
        service={service}
        staff={staff.find(({ id }) => id === staffId)}
        onChangePress={onBack}
      />
    </SlotPicker>
  );
}
