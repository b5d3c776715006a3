import { useStoreAccountQuery } from '../../../api/storeAccounts';
import { usePaymentSettingsQuery } from '../../../api/wallet';
import { EmptyState, QueryScreen, ScrollBody } from '../../../components/ui';
import { parseInteger } from '../../../lib/numbers';
import { DiscardDraftButton } from '../components/DiscardDraftButton';
import { TopupForm } from '../components/TopupForm';
import { canTopUp } from '../topupRules';

/** An unpaid hold passes `shortfallSatang` and `holdExpiresAt`. */
export function TopupScreen({ navigation, route }) {
  const { storeId, shortfallSatang: shortfallText = '', holdExpiresAt } = route.params;
  const shortfallSatang = parseInteger(shortfallText);
  const hold =
    shortfallSatang && holdExpiresAt ? { shortfallSatang, expiresAt: holdExpiresAt } : null;
  const accountQuery = useStoreAccountQuery(storeId);
  const settingsQuery = usePaymentSettingsQuery(storeId);
  const openChat = () => navigation.navigate('ChatThread', { storeId });
  return (
    <QueryScreen query={accountQuery.data ? settingsQuery : accountQuery} title="เติมเงิน">
      {(settings) =>
        canTopUp(accountQuery.data) ? (
          <TopupForm key={storeId} storeId={storeId} settings={settings} hold={hold} />
        ) : (
          <ScrollBody>
            <EmptyState
              icon="bank-off-outline"
              title="ร้านนี้ไม่ได้เปิดรับเติมเงิน"
              message="กรุณาสอบถามวิธีจ่ายเงินกับร้านโดยตรง"
              action={{ label: 'แชทกับร้าน', onPress: openChat }}
            />
            <DiscardDraftButton storeId={storeId} />
          </ScrollBody>
        )
      }
    </QueryScreen>
  );
}
