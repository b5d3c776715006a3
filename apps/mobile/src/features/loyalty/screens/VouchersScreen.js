import { useState } from 'react';

import { useVouchersQuery } from '../../../api/loyalty';
import { EmptyState, QueryList, Screen, SegmentedControl } from '../../../components/ui';
import { VoucherCard } from '../components/VoucherCard';

const STATUS_OPTIONS = [
  { value: true, label: 'ใช้ได้' },
  { value: false, label: 'ใช้แล้ว/หมดอายุ' },
];

export function VouchersScreen({ navigation, route }) {
  const { storeId } = route.params;
  const [isActive, setIsActive] = useState(true);
  const query = useVouchersQuery(storeId, { isActive });
  const openRewards = () => navigation.popTo('StoreAccount', { storeId, tab: 'rewards' });
  return (
    <Screen title="คูปองของฉัน" updatedAt={query.dataUpdatedAt}>
      <QueryList
        query={query}
        header={
          <SegmentedControl options={STATUS_OPTIONS} value={isActive} onChange={setIsActive} />
        }
        renderItem={(voucher) => <VoucherCard voucher={voucher} />}
        emptyState={
          <EmptyState
            icon="ticket-percent-outline"
            title={isActive ? 'ยังไม่มีคูปองที่ใช้ได้' : 'ยังไม่มีคูปองที่ใช้แล้วหรือหมดอายุ'}
            message="ใช้แต้มแลกส่วนลดและของรางวัลได้"
            action={{ label: 'ดูของรางวัล', onPress: openRewards }}
          />
        }
      />
    </Screen>
  );
}
