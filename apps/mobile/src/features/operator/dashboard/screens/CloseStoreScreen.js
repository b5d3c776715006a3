import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { useCloseStoreMutation, useClosureBlockersQuery } from '../../../../api/storeClosure';
import {
  Button,
  Card,
  ConfirmDialog,
  Footer,
  Icon,
  Notice,
  QueryBody,
  QueryScreen,
  Row,
  SectionHeader,
  Text,
} from '../../../../components/ui';
import { showToast } from '../../../../state/toast';
import { useModeSwitch } from '../../../auth/useModeSwitch';
import { useWorkplace } from '../../workplace/useWorkplace';
import { ClosureBlockers } from '../components/ClosureBlockers';

const CONSEQUENCES = [
  { icon: 'store-off-outline', text: 'ลูกค้าค้นหาและจองร้านนี้ไม่ได้อีก' },
  { icon: 'gift-off-outline', text: 'แต้มและคูปองใช้ไม่ได้อีก' },
  { icon: 'account-off-outline', text: 'ทีมงานจัดการร้านนี้ไม่ได้อีก' },
];

function ClosureDialog({ store, onClose }) {
  const { enterCustomerMode } = useModeSwitch();
  const mutation = useCloseStoreMutation(store.id, {
    onSuccess() {
      enterCustomerMode();
      showToast('ปิดร้านแล้ว');
    },
  });
  return (
    <ConfirmDialog
      isDestructive
      title="ปิดร้านนี้ถาวร?"
      message={`${store.name} จะปิดทุกสาขา และเปิดกลับมาอีกไม่ได้`}
      confirmLabel="ยืนยันการปิดร้าน"
      cancelLabel="เปิดร้านต่อ"
      mutation={mutation}
      onConfirm={mutation.mutate}
      onClose={onClose}
    />
  );
}

export function CloseStoreScreen() {
  const navigation = useNavigation();
  const { store } = useWorkplace();
  const query = useClosureBlockersQuery(store.id);
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <QueryScreen query={query} title="ปิดร้านถาวร">
      {(blockers) => (
        <>
          <QueryBody query={query}>
            <ClosureBlockers blockers={blockers} />
            <SectionHeader title="เมื่อปิดร้านแล้ว" />
            <Card gap="md">
              {CONSEQUENCES.map(({ icon, text }) => (
                <Row key={icon} gap="md" align="flex-start">
                  <Icon name={icon} color="secondaryText" />
                  <Text grow>{text}</Text>
                </Row>
              ))}
            </Card>
            <Notice action={{ label: 'ไปที่รายงาน', onPress: () => navigation.navigate('Reports') }}>
              หลังปิดร้านจะดูรายงานไม่ได้ ควรส่งออกเป็นไฟล์ Excel เก็บไว้ก่อน
            </Notice>
          </QueryBody>
          <Footer>
            <Button
              needsNetwork
              variant="danger"
              label={blockers.length > 0 ? 'จัดการรายการด้านบนก่อน' : 'ปิดร้านนี้'}
              disabled={blockers.length > 0}
              onPress={() => setIsConfirming(true)}
            />
          </Footer>
          {isConfirming && <ClosureDialog store={store} onClose={() => setIsConfirming(false)} />}
        </>
      )}
    </QueryScreen>
  );
}
