import { Avatar, ListCard, ListRow, TextLink } from '../../../components/ui';
import { formatMinutes } from '../../../lib/dates';
import { joinParts } from '../../../lib/text';
import { ANY_STAFF_LABEL } from '../shopSelection';

/** The choices that a `SlotPicker` shows times for. `staff` is absent for any staff member. */
export function SelectionCard({ service, staff, onChangePress }) {
  return (
    <ListCard>
      <ListRow
        title={service.name}
        subtitle={joinParts(staff?.name ?? ANY_STAFF_LABEL, formatMinutes(service.durationMin))}
        leading={staff ? <Avatar name={staff.name} /> : <Avatar icon="account-group-outline" />}
        trailing={<TextLink label="เปลี่ยน" onPress={onChangePress} />}
      />
    </ListCard>
  );
}
