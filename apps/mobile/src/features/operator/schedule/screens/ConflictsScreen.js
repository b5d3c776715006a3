import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { useConflictsQuery } from '../../../../api/schedule';
import { EmptyState, Notice, QueryList, Row, Screen } from '../../../../components/ui';
import { BookingOverlay } from '../components/BookingOverlay';
import { EntryCard } from '../components/EntryCard';
import { RowButton } from '../components/QueueButtons';

function ConflictCard({ entry, onOpen }) {
  const navigation = useNavigation();
  return (
    <EntryCard hasDate entry={entry} onOpen={onOpen}>
      <Row wrap>
        <RowButton
          variant="outline"
          label="เลื่อนนัด"
          onPress={() => navigation.navigate('MoveBooking', { bookingId: entry.id })}
        />
        <RowButton variant="dangerOutline" label="ยกเลิกนัด" onPress={() => onOpen('cancel')} />
      </Row>
    </EntryCard>
  );
}

export function ConflictsScreen({ navigation, route }) {
  const query = useConflictsQuery(route.params.branchId);
  const [overlay, setOverlay] = useState(null);
  return (
    <Screen title="นัดที่ได้รับผลกระทบ" updatedAt={query.dataUpdatedAt}>
      <QueryList
        query={query}
        header={
          query.data?.length > 0 && (
            <Notice tone="warning" title="ลูกค้ายังเห็นนัดตามเดิม">
              นัดเหล่านี้ตรงกับเวลาที่ร้านปิดหรือผู้ให้บริการไม่ว่าง กรุณาเลื่อนหรือยกเลิกทีละนัด
            </Notice>
          )
        }
        renderItem={(entry) => (
          <ConflictCard entry={entry} onOpen={(name) => setOverlay({ name, entry })} />
        )}
        emptyState={
          <EmptyState
            icon="calendar-check-outline"
            title="ไม่มีนัดที่ต้องจัดการ"
            message="ทุกนัดอยู่ในเวลาที่ร้านเปิดและมีผู้ให้บริการ"
            action={{ label: 'เรียบร้อย', onPress: navigation.goBack }}
          />
        }
      />
      <BookingOverlay value={overlay} onChange={setOverlay} />
    </Screen>
  );
}
