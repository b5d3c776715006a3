import { useNavigation } from '@react-navigation/native';

import { Icon, ListRow, RowGroup } from '../../../../components/ui';
import { dialPhone } from '../../../../lib/externalLinks';
import { formatPhone } from '../../../../lib/phone';
import { useWorkplace } from '../../workplace/useWorkplace';

function MenuRow({ icon, color, ...props }) {
  return <ListRow leading={<Icon name={icon} color={color} />} titleColor={color} {...props} />;
}

export const hasMenuRows = ({ customerId, customerPhone, actions }) =>
  customerId !== null || customerPhone !== null || actions.includes('cancel_by_store');

/**
 * What can be done with `entry` besides its `QueueButtons`.
 * `onOpen` receives a `BookingOverlay` name. `onNavigate` is called before leaving the screen.
 */
export function BookingMenu({ entry, onOpen, onNavigate }) {
  const { storeId } = useWorkplace();
  const navigation = useNavigation();
  const { id: bookingId, actions, status, customerId, customerPhone } = entry;

  function openScreen(name, params) {
    onNavigate?.();
    navigation.navigate(name, params);
  }

  return (
    <RowGroup>
      {customerPhone && (
        <MenuRow
          icon="phone-outline"
          title={`โทร ${formatPhone(customerPhone)}`}
          onPress={() => dialPhone(customerPhone)}
        />
      )}
      {customerId && (
        <MenuRow
          icon="chat-outline"
          title="แชทกับลูกค้า"
          onPress={() => openScreen('ChatThread', { storeId, customerId })}
        />
      )}
      {customerId && (
        <MenuRow
          icon="card-account-details-outline"
          title="ข้อมูลลูกค้า"
          onPress={() => openScreen('CustomerDetail', { customerId })}
        />
      )}
      {status === 'waiting' && (
        <MenuRow icon="cash-register" title="คิดเงินโดยไม่เรียกคิว" onPress={() => onOpen('checkout')} />
      )}
      {actions.includes('move') && (
        <MenuRow
          icon="calendar-edit-outline"
          title="เลื่อนนัด"
          onPress={() => openScreen('MoveBooking', { bookingId })}
        />
      )}
      {actions.includes('move') && (
        <MenuRow
          icon="account-switch-outline"
          title="เปลี่ยนผู้ให้บริการ"
          onPress={() => onOpen('reassign')}
        />
      )}
      {actions.includes('mark_no_show') && status === 'called' && (
        <MenuRow
          icon="account-remove-outline"
          color="error"
          title="เรียกแล้วแต่ไม่มา"
          onPress={() => onOpen('noShow')}
        />
      )}
      {actions.includes('cancel_by_store') && (
        <MenuRow
          icon="calendar-remove-outline"
          color="error"
          title="ยกเลิกนัด"
          onPress={() => onOpen('cancel')}
        />
      )}
    </RowGroup>
  );
}
