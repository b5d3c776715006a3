import { useNavigation } from '@react-navigation/native';

import { Avatar, ListRow } from '../../../components/ui';
import { formatSatang } from '../../../lib/money';
import { selectWorkplace } from '../../../state/operatorSelection';

function openChat(navigation, storeId) {
  navigation.navigate('ChatThread', { storeId });
}

function openBookings(navigation) {
  navigation.popTo('CustomerTabs', { screen: 'Bookings' });
}

function openStoreClosure(navigation, storeId) {
  selectWorkplace({ storeId });
  navigation.navigate('Operator', { screen: 'CloseStore' });
}

const BLOCKER_KINDS = {
  balance: {
    icon: 'wallet-outline',
    formatTitle: ({ amountSatang }) => `มีเงินเหลือ ${formatSatang(amountSatang)}`,
    advice: 'แชทขอให้ร้านคืนเงิน หรือใช้ให้หมดก่อน',
    openSolution: openChat,
  },
  pending_topup: {
    icon: 'receipt-text-clock-outline',
    formatTitle: ({ count }) => `มีสลิปรอตรวจ ${count} รายการ`,
    advice: 'แชทขอให้ร้านตรวจสลิป',
    openSolution: openChat,
  },
  active_booking: {
    icon: 'calendar-clock-outline',
    formatTitle: ({ count }) => `มีนัดค้างอยู่ ${count} รายการ`,
    advice: 'ยกเลิก หรือใช้บริการให้เสร็จก่อน',
    openSolution: openBookings,
  },
  open_store: {
    icon: 'storefront-outline',
    formatTitle: () => 'ร้านของคุณยังเปิดอยู่',
    advice: 'ปิดร้านถาวรก่อน',
    openSolution: openStoreClosure,
  },
};

export function BlockerRow({ blocker }) {
  const navigation = useNavigation();
  const { icon, formatTitle, advice, openSolution } = BLOCKER_KINDS[blocker.kind];
  return (
    <ListRow
      title={formatTitle(blocker)}
      subtitle={`${blocker.storeName}\n${advice}`}
      leading={<Avatar icon={icon} tone="warning" />}
      onPress={() => openSolution(navigation, blocker.storeId)}
    />
  );
}
