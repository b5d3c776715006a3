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
    hint: 'ใช้ให้หมด หรือแชทขอเงินคืน',
    openResolution: openChat,
  },
  pending_topup: {
    icon: 'receipt-text-clock-outline',
    formatTitle: ({ count }) => `มีสลิปรอตรวจ ${count} รายการ`,
    hint: 'แชทขอให้ร้านตรวจสลิป',
    openResolution: openChat,
  },
  active_booking: {
    icon: 'calendar-clock-outline',
    formatTitle: ({ count }) => `มีนัดค้างอยู่ ${count} รายการ`,
    hint: 'ใช้บริการ หรือยกเลิกก่อน',
    openResolution: openBookings,
  },
  open_store: {
    icon: 'storefront-outline',
    formatTitle: () => 'ร้านของคุณยังเปิดอยู่',
    hint: 'ปิดร้านถาวรก่อน',
    openResolution: openStoreClosure,
  },
};

export function BlockerRow({ blocker }) {
  const navigation = useNavigation();
  const { icon, formatTitle, hint, openResolution } = BLOCKER_KINDS[blocker.kind];
  return (
    <ListRow
      title={formatTitle(blocker)}
      subtitle={`${blocker.storeName}\n${hint}`}
      leading={<Avatar icon={icon} tone="warning" />}
      onPress={() => openResolution(navigation, blocker.storeId)}
    />
  );
}
