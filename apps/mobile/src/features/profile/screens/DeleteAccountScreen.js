import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';

import { useDeletionBlockersQuery } from '../../../api/accounts';
import {
  Button,
  Footer,
  Icon,
  ListCard,
  ListRow,
  QueryBody,
  QueryScreen,
  SectionHeader,
} from '../../../components/ui';
import { useUser } from '../../../state/session';
import { BlockerRow } from '../components/BlockerRow';
import { DeleteAccountDialog } from '../components/DeleteAccountDialog';

function Consequence({ icon, ...props }) {
  return <ListRow leading={<Icon name={icon} color="secondaryText" />} {...props} />;
}

function Consequences({ isLineAccount }) {
  return (
    <ListCard>
      <Consequence
        icon="account-remove-outline"
        title="ข้อมูลส่วนตัวจะถูกลบ"
        subtitle="ชื่อ เบอร์มือถือ อีเมล แชท ไฟล์ และรูปสลิป"
      />
      <Consequence
        icon="star-off-outline"
        title="แต้มและคูปองจะใช้ไม่ได้อีก"
        subtitle="รวมถึงระดับสมาชิกของทุกร้าน"
      />
      <Consequence
        icon="incognito"
        title="ประวัติและรีวิวจะไม่มีชื่อคุณ"
        subtitle="ร้านยังเก็บยอดการจองและการเงินไว้ทำบัญชี"
      />
      {isLineAccount && (
        <Consequence
          icon="link-variant-off"
          title="ยกเลิกการเชื่อมต่อกับ LINE"
          subtitle="สิทธิ์ที่คุณให้ตามนัดใน LINE จะถูกเพิกถอน"
        />
      )}
    </ListCard>
  );
}

export function DeleteAccountScreen() {
  const user = useUser();
  const query = useDeletionBlockersQuery();
  const [isDialogOpen, setIsDialogOpen] = useState(false);

  // The user resolves each blocker on another screen.
  const { refetch } = query;
  useFocusEffect(
    useCallback(() => {
      refetch();
    }, [refetch]),
  );

  return (
    <QueryScreen query={query} title="ลบบัญชี">
      {(blockers) => (
        <>
          <QueryBody query={query}>
            {blockers.length > 0 && (
              <>
                <SectionHeader title="ต้องจัดการก่อนลบบัญชี" />
                <ListCard>
                  {blockers.map((blocker) => (
                    <BlockerRow key={`${blocker.kind} ${blocker.storeId}`} blocker={blocker} />
                  ))}
                </ListCard>
              </>
            )}
            <SectionHeader title="เมื่อลบบัญชี" />
            <Consequences isLineAccount={user.isLineAccount} />
          </QueryBody>
          <Footer>
            <Button
              needsNetwork
              variant="danger"
              label={blockers.length > 0 ? 'จัดการรายการด้านบนก่อน' : 'ลบบัญชีถาวร'}
              disabled={blockers.length > 0}
              onPress={() => setIsDialogOpen(true)}
            />
          </Footer>
          {isDialogOpen && (
            <DeleteAccountDialog user={user} onClose={() => setIsDialogOpen(false)} />
          )}
        </>
      )}
    </QueryScreen>
  );
}
