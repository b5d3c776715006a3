import { useNavigation } from '@react-navigation/native';

import { RemoveButton } from './RemoveButton';
import { useDeleteTimeOffMutation } from '../../../../api/timeOff';
import {
  Avatar,
  Button,
  ListCard,
  ListRow,
  QuerySection,
  SectionHeader,
} from '../../../../components/ui';
import { findById } from '../../workplace/catalog';
import { formatTimeOff } from '../timeOff';

/** `name` is undefined until the setup of a staff member added on another device has been refetched. */
function TimeOffRow({ branch, timeOff, name = 'ผู้ให้บริการ' }) {
  const mutation = useDeleteTimeOffMutation(branch.id);
  const period = formatTimeOff(branch.hours, timeOff);
  return (
    <ListRow
      title={name}
      subtitle={period}
      leading={<Avatar name={name} />}
      trailing={
        <RemoveButton
          label={`ลบวันลา ${name} ${period}`}
          title="ลบวันลานี้?"
          message={`${name} จะรับจองช่วงนี้ตามปกติ\n${period}`}
          confirmLabel="ลบวันลา"
          mutation={mutation}
          variables={timeOff}
        />
      }
    />
  );
}

/** `query` lists the time off of `staff`, who work at `branch`. */
export function TimeOffSection({ branch, staff, query }) {
  const navigation = useNavigation();
  return (
    <>
      <SectionHeader title="วันลาของผู้ให้บริการ" />
      <QuerySection query={query}>
        {(entries) => (
          <ListCard>
            {entries.map((timeOff) => (
              <TimeOffRow
                key={timeOff.id}
                branch={branch}
                timeOff={timeOff}
                name={findById(staff, timeOff.staffId)?.name}
              />
            ))}
            {entries.length === 0 && (
              <ListRow
                title="ยังไม่มีใครลา"
                subtitle="ลาได้ทั้งวัน หรือเฉพาะบางช่วงเวลา"
                leading={<Avatar icon="account-check-outline" tone="neutral" />}
              />
            )}
          </ListCard>
        )}
      </QuerySection>
      <Button
        needsNetwork
        variant="outline"
        icon="plus"
        label="เพิ่มวันลา"
        onPress={() => navigation.navigate('AddTimeOff', { branchId: branch.id })}
      />
    </>
  );
}
