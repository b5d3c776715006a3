import { useState } from 'react';

import { useBookingActionMutation, useBookingQuery } from '../../../api/bookings';
import { useSubmitAndGoBack } from '../../../components/form';
import { Avatar, ListCard, ListRow, QueryScreen } from '../../../components/ui';
import { formatDateTime } from '../../../lib/dates';
import { SlotPicker } from '../components/SlotPicker';
import { StaffChips } from '../components/StaffChips';

function ReschedulePicker({ booking }) {
  const mutation = useBookingActionMutation(booking, 'reschedule');
  const [staffId, setStaffId] = useState(booking.isAnyStaff ? null : booking.staffId);
  const submitChange = useSubmitAndGoBack(mutation, 'เลื่อนนัดแล้ว');
  return (
    <SlotPicker
      source={{ branchId: booking.branchId, bookingId: booking.id, staffId }}
      initialDate={booking.businessDate}
      durationMin={booking.durationMin}
      footerTitle="เวลาใหม่"
      submitLabel="ยืนยันเลื่อนนัด"
      isSubmitting={mutation.isPending}
      error={mutation.error}
      onSubmit={(start) => submitChange({ start, staffId })}
    >
      <ListCard>
        <ListRow
          title={booking.serviceName}
          subtitle={`นัดเดิม ${formatDateTime(booking.start)}`}
          leading={<Avatar icon="calendar-edit-outline" />}
        />
      </ListCard>
      <StaffChips
        staffList={[{ id: booking.staffId, name: booking.staffName }]}
        value={staffId}
        onChange={setStaffId}
      />
    </SlotPicker>
  );
}

export function RescheduleScreen({ route }) {
  const query = useBookingQuery(route.params.bookingId);
  return (
    <QueryScreen query={query} title="เลื่อนนัด">
      {(booking) => <ReschedulePicker booking={booking} />}
    </QueryScreen>
  );
}
