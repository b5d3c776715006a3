import { useNavigation } from '@react-navigation/native';

import { useOperatedStoresQuery } from '../../../../api/stores';
import { StoreAvatar } from '../../../../components/StoreCover';
import { Avatar, ListRow, OptionRow, RowGroup, Sheet } from '../../../../components/ui';
import { useModeSwitch } from '../../../auth/useModeSwitch';
import { useWorkplace } from '../../workplace/useWorkplace';

export function StoreSwitcherSheet({ onClose }) {
  const navigation = useNavigation();
  const { storeId } = useWorkplace();
  const { enterOperatorMode } = useModeSwitch();
  // WorkplaceGate has already loaded this list.
  const { data: operatedStores } = useOperatedStoresQuery();

  function handleStorePress(store) {
    onClose();
    if (store.id !== storeId) {
      enterOperatorMode({ storeId: store.id, tab: 'Store' });
    }
  }

  function openRoute(routeName) {
    onClose();
    navigation.navigate(routeName);
  }

  return (
    <Sheet title="ร้านของคุณ" onClose={onClose}>
      <RowGroup>
        {operatedStores.map(({ store, role }) => (
          <OptionRow
            key={store.id}
            title={store.name}
            subtitle={role === 'owner' ? 'เจ้าของร้าน' : 'ทีมงาน'}
            leading={<StoreAvatar store={store} />}
            isSelected={store.id === storeId}
            onPress={() => handleStorePress(store)}
          />
        ))}
        <ListRow
          title="เปิดร้านใหม่"
          leading={<Avatar isSquare icon="plus" />}
          onPress={() => openRoute('CreateStore')}
        />
        <ListRow
          title="เข้าร่วมด้วยรหัสเชิญ"
          leading={<Avatar isSquare icon="key-outline" />}
          onPress={() => openRoute('JoinStore')}
        />
      </RowGroup>
    </Sheet>
  );
}
