import { useNavigation } from '@react-navigation/native';

import { EntrySummary } from './EntrySummary';
import { useWalletEntriesQuery } from '../../../api/wallet';
import { Button, Card, Footer, ScrollBody } from '../../../components/ui';
import { FormIntro } from '../../auth/components/FormIntro';

const HEADINGS_BY_STATUS = {
  pending: {
    title: 'ส่งสลิปให้ร้านแล้ว',
    message: 'เงินจะเข้ากระเป๋าเมื่อร้านอนุมัติ\nไม่ต้องโอนซ้ำ',
    icon: 'check-bold',
    tone: 'success',
  },
  approved: { title: 'เงินเข้ากระเป๋าแล้ว', icon: 'check-bold', tone: 'success' },
  rejected: { title: 'ร้านไม่อนุมัติสลิปนี้', icon: 'close', tone: 'error' },
};

export function TopupResult({ storeId, submittedEntry, hasHold }) {
  const navigation = useNavigation();
  // The store may review the slip while this screen is open.
  const { data: entries } = useWalletEntriesQuery(storeId);
  const entry = entries?.find(({ id }) => id === submittedEntry.id) ?? submittedEntry;
  return (
    <>
      <ScrollBody>
        <FormIntro {...HEADINGS_BY_STATUS[entry.status]} />
        <Card>
          <EntrySummary entry={entry} />
        </Card>
      </ScrollBody>
      <Footer>
        <Button label={hasHold ? 'กลับไปที่การจอง' : 'เสร็จสิ้น'} onPress={navigation.goBack} />
      </Footer>
    </>
  );
}
