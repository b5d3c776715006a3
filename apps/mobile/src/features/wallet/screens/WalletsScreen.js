import { useNavigation } from '@react-navigation/native';

import { useStoreAccountsQuery } from '../../../api/storeAccounts';
import { EmptyState, QueryList, Screen, TabHeader, Text } from '../../../components/ui';
import { useIsSignedIn } from '../../../state/session';
import { GuestTab } from '../../auth/components/GuestTab';
import { StoreAccountCard } from '../components/StoreAccountCard';

const TITLE = 'กระเป๋าของฉัน';

function OwnWallets() {
  const navigation = useNavigation();
  const query = useStoreAccountsQuery();
  const header = (
    <TabHeader title={TITLE}>
      <Text variant="caption">ยอดเงิน แต้ม และคูปอง แยกตามร้าน</Text>
    </TabHeader>
  );
  return (
    <Screen header={header} updatedAt={query.dataUpdatedAt}>
      <QueryList
        query={query}
        getKey={(account) => account.storeId}
        renderItem={(account) => <StoreAccountCard account={account} />}
        emptyState={
          <EmptyState
            icon="wallet-outline"
            title="ยังไม่มีกระเป๋าเงิน"
            message="เมื่อจองหรือเติมเงินกับร้านใด กระเป๋าเงินและบัตรสมาชิกของร้านนั้นจะแสดงที่นี่"
            action={{ label: 'ค้นหาร้าน', onPress: () => navigation.navigate('Home') }}
          />
        }
      />
    </Screen>
  );
}

export function WalletsScreen() {
  return useIsSignedIn() ? (
    <OwnWallets />
  ) : (
    <GuestTab title={TITLE} icon="wallet-outline" message="เข้าสู่ระบบเพื่อดูยอดเงิน แต้ม และคูปอง" />
  );
}
