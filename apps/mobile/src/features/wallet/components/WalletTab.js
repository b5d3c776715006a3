import { useNavigation } from '@react-navigation/native';

import { BalanceCard } from './BalanceCard';
import { WalletEntryRow } from './WalletEntryRow';
import { useWalletEntriesQuery } from '../../../api/wallet';
import { EmptyState, Notice, SectionHeader } from '../../../components/ui';
import { AccountList } from '../../loyalty/components/AccountList';
import { useTopupDraft } from '../useTopupDraft';

export function WalletTab({ accountQuery }) {
  const navigation = useNavigation();
  const { storeId } = accountQuery.data;
  const query = useWalletEntriesQuery(storeId);
  const { hasDraft } = useTopupDraft(storeId);
  const openTopup = () => navigation.navigate('Topup', { storeId });
  return (
    <AccountList
      isGrouped
      accountQuery={accountQuery}
      query={query}
      header={
        <>
          <BalanceCard account={accountQuery.data} onTopupPress={openTopup} />
          {hasDraft && (
            <Notice
              tone="warning"
              title="มีรายการเติมเงินที่ยังไม่ได้ส่งสลิป"
              action={{ label: 'ทำรายการต่อ', onPress: openTopup }}
            />
          )}
          <SectionHeader title="ประวัติรายการ" />
        </>
      }
      renderItem={(entry) => <WalletEntryRow entry={entry} />}
      emptyState={
        <EmptyState
          icon="receipt-text-outline"
          title="ยังไม่มีรายการ"
          message="การเติมเงิน มัดจำ และค่าบริการของร้านนี้จะแสดงที่นี่"
        />
      }
    />
  );
}
