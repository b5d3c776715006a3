import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { useOwnBookingsQuery } from '../../../api/bookings';
import { EmptyState, QueryList, Screen, SegmentedControl, TabHeader } from '../../../components/ui';
import { useIsSignedIn } from '../../../state/session';
import { GuestTab } from '../../auth/components/GuestTab';
import { BookingCard } from '../components/BookingCard';
import { WaitlistSection } from '../components/WaitlistSection';

const TITLE = 'การจองของฉัน';
const PERIOD_OPTIONS = [
  { value: true, label: 'กำลังจะมาถึง' },
  { value: false, label: 'ที่ผ่านมา' },
];

function OwnBookings() {
  const navigation = useNavigation();
  const [isUpcoming, setIsUpcoming] = useState(true);
  const query = useOwnBookingsQuery({ isUpcoming });
  return (
    <Screen header={<TabHeader title={TITLE} />} updatedAt={query.dataUpdatedAt}>
      <QueryList
        query={query}
        header={
          <>
            <SegmentedControl
              options={PERIOD_OPTIONS}
              value={isUpcoming}
              onChange={setIsUpcoming}
            />
            {isUpcoming && <WaitlistSection />}
          </>
        }
        renderItem={(booking) => <BookingCard booking={booking} />}
        emptyState={
          <EmptyState
            icon="calendar-blank-outline"
            title={isUpcoming ? 'ยังไม่มีนัดที่จะมาถึง' : 'ยังไม่มีประวัติการจอง'}
            message="เลือกร้านใกล้คุณแล้วจองได้เลย"
            action={{ label: 'ค้นหาร้าน', onPress: () => navigation.navigate('Home') }}
          />
        }
      />
    </Screen>
  );
}

export function BookingsScreen() {
  return useIsSignedIn() ? (
    <OwnBookings />
  ) : (
    <GuestTab title={TITLE} icon="calendar-check-outline" message="เข้าสู่ระบบเพื่อดูนัดและติดตามคิวของคุณ" />
  );
}
