import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { ChangeConfirmation } from './ChangeConfirmation';
import { useBookingActionMutation } from '../../../../api/bookings';
import { useScheduleQuery } from '../../../../api/schedule';
import {
  Avatar,
  Button,
  ErrorNotice,
  Notice,
  OptionRow,
  QuerySection,
  RowGroup,
  Sheet,
  Text,
} from '../../../../components/ui';
import { joinParts } from '../../../../lib/text';
import { listQualifiedStaff } from '../../../booking/shopSelection';
import { isSlotError } from '../../../booking/statuses';
import { findById } from '../../workplace/catalog';
import { useWorkplace } from '../../workplace/useWorkplace';
import { describeEntry } from '../entryText';
import { isStaffFree } from '../timeline';

function StaffChoice({ entry, schedule, mutation }) {
  const [staffId, setStaffId] = useState(null);
  const freeStaff = listQualifiedStaff(useWorkplace().staff, entry).filter(
    ({ id }) => id !== entry.staffId && isStaffFree(schedule, id, entry),
  );
  if (freeStaff.length === 0) {
    return <Notice tone="warning">ไม่มีผู้ให้บริการคนอื่นที่รับนัดนี้ได้</Notice>;
  }
  const selectedStaff = findById(freeStaff, staffId) ?? freeStaff[0];
  return (
    <>
      <RowGroup>
        {freeStaff.map(({ id, name }) => (
          <OptionRow
            key={id}
            title={name}
            subtitle="ว่างในเวลานี้"
            leading={<Avatar name={name} />}
            isSelected={id === selectedStaff.id}
            onPress={() => setStaffId(id)}
          />
        ))}
      </RowGroup>
      {isSlotError(mutation.error) ? (
        <Notice tone="error">ผู้ให้บริการที่เลือกมีเวลาว่างไม่พอ กรุณาเลือกคนอื่นหรือเลื่อนนัด</Notice>
      ) : (
        <ErrorNotice error={mutation.error} />
      )}
      <Button
        needsNetwork
        label={`เปลี่ยนเป็น ${selectedStaff.name}`}
        isLoading={mutation.isPending}
        onPress={() => mutation.mutate({ start: entry.start, staffId: selectedStaff.id })}
      />
    </>
  );
}

/** Gives `entry` to another staff member, at the same time. */
export function ReassignSheet({ entry, onClose }) {
  const navigation = useNavigation();
  const query = useScheduleQuery(entry.branchId, entry.businessDate);
  const mutation = useBookingActionMutation(entry, 'move');

  function handleMovePress() {
    onClose();
    navigation.navigate('MoveBooking', { bookingId: entry.id });
  }

  if (mutation.isSuccess) {
    return (
      <ChangeConfirmation title="เปลี่ยนผู้ให้บริการแล้ว" booking={mutation.data} onClose={onClose} />
    );
  }
  return (
    <Sheet title="เปลี่ยนผู้ให้บริการ" onClose={onClose}>
      <Text color="secondaryText">{joinParts(describeEntry(entry), entry.staffName)}</Text>
      <QuerySection query={query}>
        {(schedule) => <StaffChoice entry={entry} schedule={schedule} mutation={mutation} />}
      </QuerySection>
      <Button variant="text" label="เลื่อนไปเวลาอื่นแทน" onPress={handleMovePress} />
    </Sheet>
  );
}
