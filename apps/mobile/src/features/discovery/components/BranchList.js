import { useNavigation } from '@react-navigation/native';

import { BranchCard } from './BranchCard';
import { EmptyState, Notice, QueryList, SectionHeader } from '../../../components/ui';
import { useOrigin } from '../../../state/origin';
import { useIsSignedIn } from '../../../state/session';
import { NextBookingCard } from '../../booking/components/NextBookingCard';

export function BranchList({ query, hasFilters, hasPositionError, onFiltersClear, onOriginPress }) {
  const navigation = useNavigation();
  const isSignedIn = useIsSignedIn();
  const hasOrigin = useOrigin().lat !== undefined;

  const header = (
    <>
      {isSignedIn && !hasFilters && <NextBookingCard />}
      {hasPositionError && !hasOrigin && (
        <Notice
          icon="map-marker-off-outline"
          action={{ label: 'พิมพ์ชื่อพื้นที่', onPress: onOriginPress }}
        >
          เรายังไม่ทราบตำแหน่งของคุณ จึงเรียงร้านตามคะแนนรีวิว
        </Notice>
      )}
      <SectionHeader title={hasOrigin ? 'ร้านใกล้คุณ' : 'ร้านคะแนนสูง'} />
    </>
  );

  const emptyState = hasFilters ? (
    <EmptyState
      icon="magnify"
      title="ไม่พบร้านที่ค้นหา"
      message="ลองใช้คำที่สั้นลง หรือเลือกประเภทอื่น"
      action={{ label: 'ดูร้านทั้งหมด', onPress: onFiltersClear }}
    />
  ) : (
    <EmptyState
      icon="storefront-outline"
      title="ยังไม่มีร้านใกล้คุณ"
      message="เป็นเจ้าของร้านอยู่ใช่ไหม เปิดรับจองได้ในไม่กี่นาที"
      action={{
        label: 'เปิดร้านของคุณ',
        onPress: () => navigation.navigate('Operator', { screen: 'CreateStore' }),
      }}
    />
  );

  return (
    <QueryList
      query={query}
      header={header}
      emptyState={emptyState}
      getKey={(card) => card.branchId}
      renderItem={(card) => <BranchCard card={card} />}
    />
  );
}
