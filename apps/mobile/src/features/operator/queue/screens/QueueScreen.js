import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { useQueueQuery } from '../../../../api/queue';
import {
  Button,
  EmptyState,
  QueryScreen,
  Screen,
  ScrollBody,
  TabHeader,
} from '../../../../components/ui';
import { NotificationBell } from '../../../notifications/components/NotificationBell';
import { BookingOverlay } from '../../schedule/components/BookingOverlay';
import { BranchTabHeader } from '../../schedule/components/BranchTabHeader';
import { UnbookableState } from '../../schedule/components/UnbookableState';
import { SetupChecklist } from '../../setup/components/SetupChecklist';
import { useWorkplace } from '../../workplace/useWorkplace';
import { QueueList } from '../components/QueueList';

const TITLE = 'คิววันนี้';

function EmptyQueue({ hasFinishedEntries }) {
  const navigation = useNavigation();
  const { branch, hasBookableBranch } = useWorkplace();
  if (!branch.isBookable) {
    return hasBookableBranch ? <UnbookableState /> : <SetupChecklist />;
  }
  if (hasFinishedEntries) {
    return <EmptyState icon="check-all" title="ไม่มีคิวที่รออยู่" message="คิวใหม่จะแสดงที่นี่ทันที" />;
  }
  return (
    <EmptyState icon="format-list-numbered" title="วันนี้ยังไม่มีคิว" message="เมื่อลูกค้าจอง คิวจะแสดงที่นี่ทันที">
      <Button
        variant="outline"
        icon="share-variant-outline"
        label="แชร์ลิงก์ร้าน"
        onPress={() => navigation.navigate('ShopLink')}
      />
    </EmptyState>
  );
}

function BranchQueue({ branchId }) {
  const navigation = useNavigation();
  const query = useQueueQuery(branchId);
  const [overlay, setOverlay] = useState(null);
  const addWalkIn = () => navigation.navigate('AddBooking', { source: 'walk_in' });
  return (
    <QueryScreen
      query={query}
      header={
        <BranchTabHeader
          title={TITLE}
          actions={<NotificationBell />}
          addLabel="เพิ่มคิว"
          onAddPress={addWalkIn}
        />
      }
    >
      {({ entries }) => (
        <>
          <QueueList
            query={query}
            emptyState={<EmptyQueue hasFinishedEntries={entries.length > 0} />}
            onOpen={setOverlay}
          />
          <BookingOverlay value={overlay} onChange={setOverlay} />
        </>
      )}
    </QueryScreen>
  );
}

export function QueueScreen() {
  const { branch } = useWorkplace();
  return branch ? (
    <BranchQueue branchId={branch.id} />
  ) : (
    <Screen header={<TabHeader title={TITLE} />}>
      <ScrollBody>
        <SetupChecklist />
      </ScrollBody>
    </Screen>
  );
}
