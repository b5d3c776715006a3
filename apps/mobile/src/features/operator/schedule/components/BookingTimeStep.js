import { usePreventRemove } from '@react-navigation/native';

import { formatServicePrice } from '../../../../lib/money';
import { SelectionCard } from '../../../booking/components/SelectionCard';
import { SlotPicker } from '../../../booking/components/SlotPicker';
import { findById } from '../../workplace/catalog';
import { useWorkplace } from '../../workplace/useWorkplace';

export function BookingTimeStep({
  details: { branchId, serviceId, staffId },
  initialDate,
  mutation,
  onSubmit,
  onBack,
}) {
  const { services, staff } = useWorkplace();
  const service = findById(services, serviceId);
  const isSubmitting = mutation.isPending || mutation.isSuccess;
  usePreventRemove(!isSubmitting, onBack);
  return (
    <SlotPicker
      source={{ isOperator: true, branchId, serviceId, staffId }}
      initialDate={initialDate}
      durationMin={service.durationMin}
      footerTitle={formatServicePrice(service)}
      submitLabel="บันทึกนัด"
      isSubmitting={isSubmitting}
      error={mutation.error}
      onSubmit={onSubmit}
    >
      <SelectionCard service={service} staff={findById(staff, staffId)} onChangePress={onBack} />
    </SlotPicker>
  );
}
