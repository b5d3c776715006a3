import { useNavigation } from '@react-navigation/native';

import { EmptyState } from '../../../../components/ui';
import { useWorkplace } from '../../workplace/useWorkplace';

function findMissingSetup({ branch, services }) {
  if (!branch?.active) {
    return { message: 'ต้องมีสาขาที่เปิดใช้งานก่อน', label: 'จัดการสาขา', routeName: 'Branches' };
  }
  if (!services.some(({ active }) => active)) {
    return { message: 'ต้องมีบริการที่เปิดใช้งานก่อน', label: 'จัดการบริการ', routeName: 'Services' };
  }
  return {
    message: 'สาขานี้ต้องมีผู้ให้บริการที่เลือกบริการแล้ว',
    label: 'จัดการผู้ให้บริการ',
    routeName: 'StaffList',
  };
}

/** Explains why the selected branch takes no bookings. */
export function UnbookableState() {
  const navigation = useNavigation();
  const { message, label, routeName } = findMissingSetup(useWorkplace());
  return (
    <EmptyState
      icon="store-cog-outline"
      title="ยังรับจองไม่ได้"
      message={message}
      action={{ label, onPress: () => navigation.navigate(routeName) }}
    />
  );
}
