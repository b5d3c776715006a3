import { CheckboxListField } from './CheckboxListField';
import { MinutesField } from './MinutesField';
import { SwitchField, TextField } from '../../../../components/form';
import { Avatar, Card, Stack } from '../../../../components/ui';
import { isActive, listBranchStaff } from '../../workplace/catalog';

const BUFFER_MINUTE_COUNTS = [0, 5, 10, 15, 20, 30, 45, 60];

function listStaffOptions({ branches, staff }) {
  return branches.flatMap((branch) =>
    listBranchStaff(staff.filter(isActive), branch.id).map(({ id, name }) => ({
      id,
      title: name,
      subtitle: branches.length > 1 && branch.name,
      leading: <Avatar name={name} />,
    })),
  );
}

export function ServiceFields({ control, setup }) {
  const staffOptions = listStaffOptions(setup);
  return (
    <>
      <Card gap="lg">
        <TextField
          control={control}
          name="name"
          label="ชื่อบริการ"
          placeholder="เช่น ตัดผม หรือ นวดไทย"
        />
        <Stack>
          <TextField
            control={control}
            name="priceBaht"
            label="ราคา"
            placeholder="เช่น 500"
            unit="บาท"
            inputMode="numeric"
          />
          <SwitchField
            control={control}
            name="isStartingPrice"
            label="เป็นราคาเริ่มต้น"
            hint="ระบุราคาจริงตอนคิดเงิน"
          />
        </Stack>
      </Card>
      <Card gap="lg">
        <TextField
          control={control}
          name="durationMin"
          label="ระยะเวลา"
          unit="นาที"
          inputMode="numeric"
        />
        <MinutesField
          control={control}
          name="bufferMinutes"
          label="เวลาเตรียมก่อนคิวถัดไป"
          hint="เผื่อไว้ทำความสะอาด ลูกค้าไม่เห็นเวลานี้"
          minuteCounts={BUFFER_MINUTE_COUNTS}
        />
      </Card>
      {staffOptions.length > 0 && (
        <CheckboxListField
          control={control}
          name="staffIds"
          title="ใครทำบริการนี้"
          options={staffOptions}
        />
      )}
    </>
  );
}
