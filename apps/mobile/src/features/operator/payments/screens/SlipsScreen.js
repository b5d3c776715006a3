import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { useTopupsQuery } from '../../../../api/topups';
import { EmptyState, QueryList, Screen, SegmentedControl } from '../../../../components/ui';
import { StoreTabHeader } from '../../workplace/components/StoreTabHeader';
import { useWorkplace } from '../../workplace/useWorkplace';
import { SlipCard } from '../components/SlipCard';
import { usePendingSlipCount } from '../usePendingSlipCount';

function SlipsEmptyState({ isPending }) {
  const navigation = useNavigation();
  const { store, isOwner } = useWorkplace();
  if (!store.acceptsTopups) {
    const openSettings = () => navigation.navigate('PaymentSettings');
    return (
      <EmptyState
        icon="bank-outline"
        title="ร้านยังไม่เปิดรับเติมเงิน"
        message="เจ้าของร้านต้องระบุบัญชีรับเงินก่อน"
        action={isOwner && { label: 'ระบุบัญชีรับเงิน', onPress: openSettings }}
      />
    );
  }
  return (
    <EmptyState
      icon="receipt-text-check-outline"
      title={isPending ? 'ไม่มีสลิปรอตรวจ' : 'ยังไม่มีประวัติสลิป'}
      message={isPending ? 'สลิปใหม่จากลูกค้าจะแสดงที่นี่ทันที' : 'สลิปที่อนุมัติหรือไม่อนุมัติแล้วจะแสดงที่นี่'}
    />
  );
}

export function SlipsScreen() {
  const { storeId } = useWorkplace();
  const [isPending, setIsPending] = useState(true);
  const query = useTopupsQuery(storeId, { isPending });
  const pendingCount = usePendingSlipCount();
  const options = [
    { value: true, label: pendingCount > 0 ? `รอตรวจ (${pendingCount})` : 'รอตรวจ' },
    { value: false, label: 'ประวัติ' },
  ];
  return (
    <Screen header={<StoreTabHeader title="สลิปเติมเงิน" />} updatedAt={query.dataUpdatedAt}>
      <QueryList
        query={query}
        header={<SegmentedControl options={options} value={isPending} onChange={setIsPending} />}
        renderItem={(topup) => <SlipCard topup={topup} />}
        emptyState={<SlipsEmptyState isPending={isPending} />}
      />
    </Screen>
  );
}
