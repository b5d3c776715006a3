import { useNavigation } from '@react-navigation/native';

import { AccountList } from './AccountList';
import { MembershipCard } from './MembershipCard';
import { MembershipRules } from './MembershipRules';
import { PointsEntryRow } from './PointsEntryRow';
import { usePointsEntriesQuery } from '../../../api/loyalty';
import { EmptyState, SectionHeader } from '../../../components/ui';

export function MembershipTab({ accountQuery }) {
  const navigation = useNavigation();
  const { storeId, membership } = accountQuery.data;
  const query = usePointsEntriesQuery(storeId);
  return (
    <AccountList
      isGrouped
      accountQuery={accountQuery}
      query={query}
      header={
        <>
          <MembershipCard membership={membership} />
          <MembershipRules account={accountQuery.data} />
          <SectionHeader title="ประวัติแต้ม" />
        </>
      }
      renderItem={(entry) => <PointsEntryRow entry={entry} />}
      emptyState={
        <EmptyState
          icon="star-plus-outline"
          title="ยังไม่มีประวัติแต้ม"
          message="แต้มจะเข้าเองหลังใช้บริการเสร็จ"
          action={{
            label: 'ดูบริการของร้าน',
            onPress: () => navigation.navigate('Shop', { storeId }),
          }}
        />
      }
    />
  );
}
