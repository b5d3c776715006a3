import { StyleSheet, View } from 'react-native';

import { useStoreAccountQuery } from '../../../api/storeAccounts';
import { IconButton, QueryScreen, SegmentedControl } from '../../../components/ui';
import { spacing } from '../../../theme';
import { MembershipTab } from '../../loyalty/components/MembershipTab';
import { RewardsTab } from '../../loyalty/components/RewardsTab';
import { WalletTab } from '../components/WalletTab';

const TABS = [
  { value: 'wallet', label: 'กระเป๋าเงิน', Content: WalletTab },
  { value: 'membership', label: 'สมาชิก', Content: MembershipTab },
  { value: 'rewards', label: 'ของรางวัล', Content: RewardsTab },
];

export function StoreAccountScreen({ navigation, route }) {
  const { storeId } = route.params;
  const query = useStoreAccountQuery(storeId);
  const { value, Content } = TABS.find((tab) => tab.value === route.params.tab) ?? TABS[0];
  const shopButton = (
    <IconButton
      icon="storefront-outline"
      label="ดูหน้าร้าน"
      onPress={() => navigation.navigate('Shop', { storeId })}
    />
  );
  return (
    <QueryScreen query={query} title={query.data?.store.name ?? 'กระเป๋าเงิน'} actions={shopButton}>
      {() => (
        <>
          <View style={styles.tabs}>
            <SegmentedControl
              options={TABS}
              value={value}
              onChange={(tab) => navigation.setParams({ tab })}
            />
          </View>
          <Content key={storeId} accountQuery={query} />
        </>
      )}
    </QueryScreen>
  );
}

const styles = StyleSheet.create({
  tabs: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
});
