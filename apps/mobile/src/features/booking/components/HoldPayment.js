import { useNavigation } from '@react-navigation/native';

import { AmountRow } from './AmountRows';
import { useBookingActionMutation } from '../../../api/bookings';
import { useStoreAccountQuery } from '../../../api/storeAccounts';
import { useWalletEntriesQuery } from '../../../api/wallet';
import {
  Button,
  Card,
  ErrorNotice,
  Notice,
  QuerySection,
  SummaryRow,
} from '../../../components/ui';
import { playSuccessHaptic } from '../../../lib/haptics';
import { formatSatang } from '../../../lib/money';
import { useRequestId } from '../../../lib/useRequestId';

export function HoldPayment({ booking }) {
  const navigation = useNavigation();
  const storeId = booking.store.id;
  const accountQuery = useStoreAccountQuery(storeId);
  const { data: entries = [] } = useWalletEntriesQuery(storeId);
  const pendingSatang = entries
    .filter((entry) => entry.status === 'pending')
    .reduce((total, entry) => total + entry.amountSatang, 0);
  const mutation = useBookingActionMutation(booking, 'pay_deposit');
  const requestId = useRequestId();

  function renderAction(shortfallSatang) {
    if (shortfallSatang <= 0) {
      return (
        <Button
          needsNetwork
          label="จ่ายมัดจำจากกระเป๋า"
          isLoading={mutation.isPending}
          onPress={() => mutation.mutate({ requestId }, { onSuccess: playSuccessHaptic })}
        />
      );
    }
    const uncoveredSatang = shortfallSatang - pendingSatang;
    if (uncoveredSatang <= 0) {
      return (
        <Notice icon="timer-sand" title="ร้านกำลังตรวจสลิปของคุณ">
          {'เมื่อร้านอนุมัติ การจองจะยืนยันเอง\nไม่ต้องโอนซ้ำ'}
        </Notice>
      );
    }
    const openTopup = () =>
      navigation.navigate('Topup', {
        storeId,
        shortfallSatang: `${uncoveredSatang}`,
        holdExpiresAt: booking.holdExpiresAt,
      });
    const [latestEntry] = entries;
    if (latestEntry?.status === 'rejected') {
      return (
        <>
          <Notice tone="error" title="ร้านไม่อนุมัติสลิปล่าสุด">
            {latestEntry.rejectReason}
          </Notice>
          <Button needsNetwork label="ส่งสลิปใหม่" onPress={openTopup} />
        </>
      );
    }
    return <Button needsNetwork icon="plus" label="เติมเงินเพื่อจ่ายมัดจำ" onPress={openTopup} />;
  }

  return (
    <QuerySection query={accountQuery}>
      {({ balanceSatang }) => (
        <Card>
          <SummaryRow label="มัดจำที่ต้องจ่าย" value={formatSatang(booking.depositSatang)} />
          <SummaryRow label="ยอดในกระเป๋า" value={formatSatang(balanceSatang)} />
          <AmountRow label="รอตรวจสลิป" satang={pendingSatang} />
          <ErrorNotice error={mutation.error} />
          {renderAction(booking.depositSatang - balanceSatang)}
        </Card>
      )}
    </QuerySection>
  );
}
