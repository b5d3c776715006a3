import { useNavigation } from '@react-navigation/native';

import { Avatar, ListCard, ListRow, Notice, SectionHeader } from '../../../../components/ui';
import { formatSatang } from '../../../../lib/money';
import { formatNumber } from '../../../../lib/numbers';

const BLOCKER_KINDS = {
  pending_topup: {
    icon: 'receipt-text-outline',
    formatTitle: ({ count }) => `สลิปรอตรวจ ${formatNumber(count)} รายการ`,
    subtitle: 'ตรวจสลิปให้ครบทุกรายการ',
    openScreen: (navigation) => navigation.popTo('OperatorTabs', { screen: 'Slips' }),
  },
  active_booking: {
    icon: 'calendar-clock-outline',
    formatTitle: ({ count }) => `นัดค้างอยู่ ${formatNumber(count)} นัด`,
    subtitle: 'คิดเงินหรือยกเลิกทุกสาขา',
    openScreen: (navigation) => navigation.popTo('OperatorTabs', { screen: 'Schedule' }),
  },
  balance: {
    icon: 'wallet-outline',
    formatTitle: ({ count, amountSatang }) =>
      `ลูกค้า ${formatNumber(count)} คนมีเงินเหลือ ${formatSatang(amountSatang)}`,
    subtitle: 'โอนเงินคืนให้ลูกค้าทุกคน',
    openScreen: (navigation) => navigation.navigate('Customers', { filter: 'hasBalance' }),
  },
};

export function ClosureBlockers({ blockers }) {
  const navigation = useNavigation();
  if (blockers.length === 0) {
    return <Notice tone="success">ไม่มีสลิป นัด หรือเงินของลูกค้าค้างอยู่</Notice>;
  }
  return (
    <>
      <SectionHeader title="ต้องจัดการก่อนปิดร้าน" />
      <ListCard>
        {blockers.map((blocker) => {
          const { icon, formatTitle, subtitle, openScreen } = BLOCKER_KINDS[blocker.kind];
          return (
            <ListRow
              key={blocker.kind}
              title={formatTitle(blocker)}
              subtitle={subtitle}
              leading={<Avatar icon={icon} tone="warning" />}
              onPress={() => openScreen(navigation)}
            />
          );
        })}
      </ListCard>
    </>
  );
}
