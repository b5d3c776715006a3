import { useController, useWatch } from 'react-hook-form';

import { CustomerFields } from './CustomerFields';
import { FormBody, SelectField } from '../../../../components/form';
import { Card, SegmentedControl, Text } from '../../../../components/ui';
import { ANY_STAFF_LABEL, describeService } from '../../../booking/shopSelection';
import { BranchFilter } from '../../workplace/components/BranchFilter';
import { useWorkplace } from '../../workplace/useWorkplace';
import { listChoices, resolveServiceId } from '../bookingForm';

const SOURCE_OPTIONS = [
  { value: 'walk_in', label: 'มาที่ร้านตอนนี้' },
  { value: 'phone', label: 'จองล่วงหน้า' },
];

export function BookingDetailsStep({ form, mutation, onSubmit }) {
  const workplace = useWorkplace();
  const { control } = form;
  const { value: source, onChange: setSource } = useController({ control, name: 'source' }).field;
  const { branchId, serviceId, staffId } = useWatch({ control });
  const { services, staffList } = listChoices(workplace, { branchId, serviceId, staffId });
  const branches = workplace.branches.filter(({ isBookable }) => isBookable);
  const isWalkIn = source === 'walk_in';

  function handleBranchChange(newBranchId) {
    form.setValue('branchId', newBranchId);
    form.setValue('serviceId', resolveServiceId(workplace, { branchId: newBranchId, serviceId }));
    form.setValue('staffId', null);
  }

  return (
    <FormBody
      form={form}
      mutation={mutation}
      submitLabel={isWalkIn ? 'เพิ่มเข้าคิว' : 'เลือกวันและเวลา'}
      onSubmit={onSubmit}
    >
      {branches.length > 1 && (
        <BranchFilter branches={branches} value={branchId} onChange={handleBranchChange} />
      )}
      <SegmentedControl options={SOURCE_OPTIONS} value={source} onChange={setSource} />
      <Text variant="caption" align="center">
        {isWalkIn ? 'ได้เวลาว่างที่เร็วที่สุด' : 'ไม่เก็บมัดจำ'}
      </Text>
      <Card gap="lg">
        <CustomerFields form={form} />
      </Card>
      <Card gap="lg">
        <SelectField
          control={control}
          name="serviceId"
          label="บริการ"
          placeholder="เลือกบริการ"
          options={services.map((service) => ({
            value: service.id,
            label: service.name,
            detail: describeService(service),
          }))}
        />
        <SelectField
          control={control}
          name="staffId"
          label="ผู้ให้บริการ"
          options={[
            { value: null, label: ANY_STAFF_LABEL },
            ...staffList.map(({ id, name }) => ({ value: id, label: name })),
          ]}
        />
      </Card>
    </FormBody>
  );
}
