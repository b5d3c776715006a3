import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { AccountList } from './AccountList';
import { MembershipCard } from './MembershipCard';
import { RedeemDialog } from './RedeemDialog';
import { RewardCard } from './RewardCard';
import { useOfferedRewardsQuery } from '../../../api/loyalty';
import { EmptyState, Icon, ListCard, ListRow, Pill, SectionHeader } from '../../../components/ui';

export function RewardsTab({ accountQuery }) {
  const navigation = useNavigation();
  const { storeId, membership, activeVoucherCount } = accountQuery.data;
  const query = useOfferedRewardsQuery(storeId);
  const [selectedReward, setSelectedReward] = useState(null);
  return (
    <>
      <AccountList
        accountQuery={accountQuery}
        query={query}
        header={
          <>
            <MembershipCard membership={membership} />
            <ListCard>
              <ListRow
                title="คูปองของฉัน"
                leading={<Icon name="qrcode" />}
                trailing={activeVoucherCount > 0 && <Pill label={`${activeVoucherCount} ใบ`} />}
                onPress={() => navigation.navigate('Vouchers', { storeId })}
              />
            </ListCard>
            <SectionHeader title="แลกของรางวัล" />
          </>
        }
        renderItem={(reward) => (
          <RewardCard
            reward={reward}
            points={membership.points}
            onRedeem={() => setSelectedReward(reward)}
          />
        )}
        emptyState={
          <EmptyState
            icon="gift-outline"
            title="ร้านยังไม่มีของรางวัล"
            message="เก็บแต้มไว้แลกเมื่อร้านเพิ่มของรางวัลได้"
          />
        }
      />
      {selectedReward && (
        <RedeemDialog
          account={accountQuery.data}
          reward={selectedReward}
          onClose={() => setSelectedReward(null)}
        />
      )}
    </>
  );
}
