import { useNavigation } from '@react-navigation/native';

import { useComparisonSelection } from '../useComparisonSelection';
import { BranchCard, SelectableBranchCard } from './BranchCard';
import { ComparisonFooter } from './ComparisonFooter';
import { EmptyState, Notice, QueryList, SectionHeader } from '../../../components/ui';
import { useOrigin } from '../../../state/origin';
import { useIsSignedIn } from '../../../state/session';
import { NextBookingCard } from '../../booking/components/NextBookingCard';

export function BranchList({ query, hasFilters, hasPositionError, onFiltersClear, onOriginPress }) {
  const navigation = useNavigation();
  const isSignedIn = useIsSignedIn();
  const hasOrigin = useOrigin().lat !== undefined;
  const { branchIds, toggleBranch, toggleSelecting } = useComparisonSelection();

  const header = (
    <>
      {isSignedIn && !hasFilters && !branchIds && <NextBookingCard />}
      {hasPositionError && !hasOrigin && (
        <Notice
          icon="map-marker-off-outline"
          title="เรายังไม่ทราบตำแหน่งของคุณ"
          action={{ label: 'พิมพ์ชื่อพื้นที่', onPress: onOriginPress }}
        >
          จึงเรียงร้านตามคะแนนรีวิว
        </Notice>
      )}
      {branchIds ? (
        <SectionHeader title="แตะเลือก 2 หรือ 3 ร้าน" />
      ) : (
        <SectionHeader
          title={hasOrigin ? 'ร้านใกล้คุณ' : 'ร้านคะแนนสูง'}
          action={query.data?.length > 1 && { label: 'เปรียบเทียบร้าน', onPress: toggleSelecting }}
        />
      )}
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
      message={'เป็นเจ้าของร้านอยู่ใช่ไหม\nเปิดรับจองได้ในไม่กี่นาที'}
      action={{
        label: 'เปิดร้านของคุณ',
        onPress: () => navigation.navigate('Operator', { screen: 'CreateStore' }),
      }}
    />
  );

  const renderCard = (card) =>
    branchIds ? (
      <SelectableBranchCard
        card={card}
        isSelected={branchIds.includes(card.branchId)}
        onPress={() => toggleBranch(card.branchId)}
      />
    ) : (
      <BranchCard card={card} />
    );

  return (
    <>
      <QueryList
        query={query}
        header={header}
        emptyState={emptyState}
        getKey={(card) => card.branchId}
        renderItem={renderCard}
      />
      {branchIds && <ComparisonFooter branchIds={branchIds} onClose={toggleSelecting} />}
    </>
  );
}
