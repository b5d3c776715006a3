import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { useConflictsQuery } from '../../../../api/schedule';
import {
  EmptyState,
  Notice,
  QueryList,
  Row,
  Screen,
  SectionHeader,
} from '../../../../components/ui';
import { findById } from '../../workplace/catalog';
import { RowButton } from '../../workplace/components/RowButton';
import { useWorkplace } from '../../workplace/useWorkplace';
import { BookingOverlay } from '../components/BookingOverlay';
import { EntryCard } from '../components/EntryCard';

function ConflictCard({ entry, onOpen }) {
  const navigation = useNavigation();
  return (
    <EntryCard hasDate entry={entry} onOpen={onOpen}>
      <Row wrap>
        <RowButton
          needsNetwork
          label="เลื่อนนัด"
          onPress={() => navigation.navigate('MoveBooking', { bookingId: entry.id })}
        />
        <RowButton
          needsNetwork
          variant="dangerOutline"
          label="ยกเลิกนัด"
          onPress={() => onOpen('cancel')}
        />
      </Row>
    </EntryCard>
  );
}

export function ConflictsScreen({ navigation, route }) {
  const { branchId } = route.params;
  const branch = findById(useWorkplace().branches, branchId);
  const query = useConflictsQuery(branchId);
  const [overlay, setOverlay] = useState(null);
  return (
    <Screen title="นัดที่ต้องเลื่อน" updatedAt={query.dataUpdatedAt}>
      <QueryList
        query={query}
        header={
          query.data?.length > 0 && (
            <>
              <Notice tone="warning" title="ลูกค้ายังเห็นนัดตามเดิม">
                นัดเหล่านี้ตรงกับเวลาที่ร้านปิดหรือผู้ให้บริการไม่ว่าง กรุณาเลื่อนหรือยกเลิก
              </Notice>
              <SectionHeader title={branch?.name} />
            </>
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
