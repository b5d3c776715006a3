import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { StoreSwitcherSheet } from './StoreSwitcherSheet';
import { Avatar, Button, ListCard, ListRow } from '../../../../components/ui';
import { useModeSwitch } from '../../../auth/useModeSwitch';
import { useWorkplace } from '../../workplace/useWorkplace';

export function StoreMenu() {
  const navigation = useNavigation();
  const { storeId, isOwner } = useWorkplace();
  const { enterCustomerMode } = useModeSwitch();
  const [isSwitcherOpen, setIsSwitcherOpen] = useState(false);
  return (
    <>
      <ListCard>
        <ListRow
          title="ดูหน้าร้านแบบลูกค้า"
          leading={<Avatar icon="eye-outline" />}
          onPress={() => navigation.navigate('Shop', { storeId })}
        />
        <ListRow
          title="สลับหรือเพิ่มร้าน"
          leading={<Avatar icon="store-plus-outline" />}
          onPress={() => setIsSwitcherOpen(true)}
        />
        <ListRow
          title="กลับไปโหมดลูกค้า"
          leading={<Avatar icon="swap-horizontal" />}
          onPress={enterCustomerMode}
        />
      </ListCard>
      {isOwner && (
        <Button
          variant="dangerText"
          label="ปิดร้านถาวร"
          onPress={() => navigation.navigate('CloseStore')}
        />
      )}
      {isSwitcherOpen && <StoreSwitcherSheet onClose={() => setIsSwitcherOpen(false)} />}
    </>
  );
}
