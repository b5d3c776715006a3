import { useNavigation } from '@react-navigation/native';

import { useStoreAccountQuery } from '../../../api/storeAccounts';
import { useWalletEntriesQuery } from '../../../api/wallet';
import { Notice } from '../../../components/ui';
import { formatSatang } from '../../../lib/money';

function describeWalletState(account, entries) {
  if (entries?.some(({ status }) => status === 'pending')) {
    return 'ร้านกำลังตรวจสลิปของคุณ ไม่ต้องโอนซ้ำ เมื่อเงินเข้ากระเป๋าแล้ว ใช้จองอีกครั้งได้';
  }
  return account?.balanceSatang > 0
    ? `คุณมี ${formatSatang(account.balanceSatang)} ในกระเป๋าร้านนี้ ใช้จองอีกครั้งได้เลย`
    : 'หากโอนเงินแล้ว กรุณาส่งสลิป เงินจะเข้ากระเป๋าและใช้จองอีกครั้งได้';
}

function ExpiredHoldNotice({ storeId }) {
  const navigation = useNavigation();
  const { data: account } = useStoreAccountQuery(storeId);
  const { data: entries } = useWalletEntriesQuery(storeId);
  const openWallet = () => navigation.navigate('StoreAccount', { storeId });
  return (
    <Notice
      tone="warning"
      title="หมดเวลาจ่ายมัดจำ"
      action={{ label: 'เปิดกระเป๋าเงิน', onPress: openWallet }}
    >
      {describeWalletState(account, entries)}
    </Notice>
  );
}

/** Explains a change that the customer did not make. */
export function OutcomeNotice({ booking }) {
  if (booking.cancellationCause === 'store') {
    return (
      <Notice tone="warning" title="ร้านยกเลิกการจองนี้">
        {booking.cancellationReason}
      </Notice>
    );
  }
  if (booking.cancellationCause === 'hold_expired') {
    return <ExpiredHoldNotice storeId={booking.store.id} />;
  }
  if (booking.status === 'no_show') {
    return (
      <Notice tone="warning" title="นัดนี้ถูกบันทึกว่าไม่มาตามนัด">
        หากคุณมาใช้บริการแล้ว กรุณาแชทแจ้งให้ร้านแก้ไข
      </Notice>
    );
  }
  if (booking.isMovedByStore && booking.status === 'confirmed') {
    return (
      <Notice tone="warning" title="ร้านปรับนัดนี้">
        คุณเลื่อนหรือยกเลิกได้โดยไม่เสียเงิน
      </Notice>
    );
  }
  return null;
}
