import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { useBookingActionMutation } from '../../../../api/bookings';
import { useOperatorBookingQuery } from '../../../../api/schedule';
import { Card, Notice, QueryScreen } from '../../../../components/ui';
import { formatDateTime } from '../../../../lib/dates';
import { joinParts } from '../../../../lib/text';
import { SlotPicker } from '../../../booking/components/SlotPicker';
import { StaffChips } from '../../../booking/components/StaffChips';
import { listQualifiedStaff } from '../../../booking/shopSelection';
import { useWorkplace } from '../../workplace/useWorkplace';
import { ChangeConfirmation } from '../components/ChangeConfirmation';
import { EntrySummary } from '../components/EntrySummary';

function MovePicker({ booking }) {
  const navigation = useNavigation();
  const mutation = useBookingActionMutation(booking, 'move');
  const qualifiedStaff = listQualifiedStaff(useWorkplace().staff, booking);
  const requestedStaff = qualifiedStaff.filter(
    ({ id }) => id === booking.staffId && !booking.isAnyStaff,
  );
  const otherStaff = qualifiedStaff.filter((staff) => !requestedStaff.includes(staff));
  const [staffId, setStaffId] = useState(requestedStaff[0]?.id ?? null);
  return (
    <>
      <SlotPicker
        source={{ isOperator: true, branchId: booking.branchId, bookingId: booking.id, staffId }}
        initialDate={booking.businessDate}
        durationMin={booking.durationMin}
        footerTitle="เวลาใหม่"
        submitLabel="ยืนยันเลื่อนนัด"
        isSubmitting={mutation.isPending || mutation.isSuccess}
        error={mutation.error}
        onSubmit={(start) => mutation.mutate({ start, staffId })}
      >
        <Card>
          <EntrySummary
            entry={booking}
            detail={joinParts(formatDateTime(booking.start), booking.serviceName)}
          />
        </Card>
        {booking.queueNo !== null && <Notice>ลูกค้าเช็กอินแล้ว เลือกได้เฉพาะเวลาในวันเดิม</Notice>}
        <StaffChips
          staffList={[...requestedStaff, ...otherStaff]}
          value={staffId}
          onChange={setStaffId}
        />
      </SlotPicker>
      {mutation.isSuccess && (
        <ChangeConfirmation title="เลื่อนนัดแล้ว" booking={mutation.data} onClose={navigation.goBack} />
      )}
    </>
  );
}

export function MoveBookingScreen({ route }) {
  const query = useOperatorBookingQuery(route.params.bookingId);
  return (
    <QueryScreen query={query} title="เลื่อนนัด">
      {(booking) => <MovePicker booking={booking} />}
    </QueryScreen>
  );
}
