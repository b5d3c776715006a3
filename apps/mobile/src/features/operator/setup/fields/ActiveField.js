import { SwitchField } from '../../../../components/form';
import { ListCard } from '../../../../components/ui';

/** Rows are deactivated, never deleted. `hint` says what deactivating does. */
export function ActiveField({ control, hint }) {
  return (
    <ListCard>
      <SwitchField control={control} name="active" label="เปิดใช้งาน" hint={hint} />
    </ListCard>
  );
}
