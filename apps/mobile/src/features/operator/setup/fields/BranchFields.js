import { HoursField } from './HoursField';
import { MinutesField } from './MinutesField';
import { PositionField } from './PositionField';
import { PhoneField, TextField } from '../../../../components/form';
import { Card, SectionHeader } from '../../../../components/ui';

const SLOT_MINUTE_COUNTS = [10, 15, 20, 30, 45, 60, 90, 120];

export function BranchFields({ control }) {
  return (
    <>
      <Card gap="lg">
        <TextField control={control} name="name" label="ชื่อสาขา" placeholder="เช่น สาขาทองหล่อ" />
        <PhoneField
          control={control}
          name="phone"
          label="เบอร์โทรสาขา"
          hint="เบอร์มือถือหรือเบอร์บ้านที่ให้ลูกค้าโทรหา"
        />
      </Card>
      <SectionHeader title="ที่ตั้ง" />
      <Card gap="md">
        <TextField
          multiline
          control={control}
          name="address"
          label="ที่อยู่"
          placeholder="เลขที่ ซอย ถนน และจุดสังเกต"
          autoComplete="street-address"
        />
        <PositionField control={control} name="position" />
      </Card>
      <SectionHeader title="เวลาเปิด-ปิด" />
      <HoursField control={control} name="hoursGroups" />
      <Card>
        <MinutesField
          control={control}
          name="slotMinutes"
          label="เปิดรอบจองทุก"
          hint="เช่น ทุก 30 นาที ลูกค้าเลือกได้ 10:00, 10:30, 11:00"
          minuteCounts={SLOT_MINUTE_COUNTS}
        />
      </Card>
    </>
  );
}
