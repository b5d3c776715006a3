import { useController } from 'react-hook-form';

import { CheckboxListField } from './CheckboxListField';
import { PhotoListField } from './PhotoListField';
import { WeekdayPicker } from './WeekdayPicker';
import { Field, SelectField, TextField } from '../../../../components/form';
import { Card, Notice } from '../../../../components/ui';
import { describeService } from '../../../booking/shopSelection';
import { findById, isActive } from '../../workplace/catalog';

/** A saved staff member's branch is fixed, because their bookings belong to it. */
function BranchField({ control, branches, staffMember }) {
  if (staffMember) {
    return (
      <Notice
        tone="neutral"
        icon="map-marker-outline"
        title={findById(branches, staffMember.branchId).name}
      >
        หากย้ายสาขา ให้ปิดใช้งานที่สาขานี้ แล้วเพิ่มชื่อที่สาขาใหม่
      </Notice>
    );
  }
  const options = branches.map(({ id, name }) => ({ value: id, label: name }));
  return <SelectField control={control} name="branchId" label="สาขา" options={options} />;
}

function WorkingWeekdaysField({ control }) {
  const { field, fieldState } = useController({ control, name: 'workingWeekdays' });
  return (
    <Field label="วันทำงาน" hint="ลูกค้าจองได้เฉพาะวันที่เลือกและสาขาเปิด" error={fieldState.error}>
      <WeekdayPicker value={field.value} onChange={field.onChange} />
    </Field>
  );
}

/** `staffMember` is undefined for a new one. */
export function StaffFields({ control, setup: { branches, services }, staffMember }) {
  const serviceOptions = services.filter(isActive).map((service) => ({
    id: service.id,
    title: service.name,
    subtitle: describeService(service),
  }));
  return (
    <>
      <Card gap="lg">
        <TextField control={control} name="name" label="ชื่อผู้ให้บริการ" placeholder="เช่น ช่างฝน" />
        {branches.length > 1 && (
          <BranchField control={control} branches={branches} staffMember={staffMember} />
        )}
        <WorkingWeekdaysField control={control} />
      </Card>
      <CheckboxListField
        control={control}
        name="serviceIds"
        title="บริการที่ทำ"
        options={serviceOptions}
      />
      <PhotoListField control={control} label="รูปผลงาน (ไม่บังคับ)" firstPhotoLabel="รูปแรก" />
    </>
  );
}
