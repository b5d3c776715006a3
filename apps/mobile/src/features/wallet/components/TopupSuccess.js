import { useNavigation } from '@react-navigation/native';

import { EntrySummary } from './EntrySummary';
import { useWalletEntriesQuery } from '../../../api/wallet';
import { Avatar, Button, Card, Footer, ScrollBody, Stack, Text } from '../../../components/ui';
import { sizes } from '../../../theme';

const HEADINGS_BY_STATUS = {
  pending: { title: 'ส่งสลิปให้ร้านแล้ว', icon: 'check-bold', tone: 'success' },
  approved: { title: 'เงินเข้ากระเป๋าแล้ว', icon: 'check-bold', tone: 'success' },
  rejected: { title: 'ร้านไม่อนุมัติสลิปนี้', icon: 'close', tone: 'error' },
};

export function TopupSuccess({ storeId, submittedEntry, hasHold }) {
  const navigation = useNavigation();
  // The store may review the slip while this screen is open.
  const { data: entries } = useWalletEntriesQuery(storeId);
  const entry = entries?.find(({ id }) => id === submittedEntry.id) ?? submittedEntry;
  const { title, icon, tone } = HEADINGS_BY_STATUS[entry.status];
  return (
    <>
      <ScrollBody>
        <Stack padding="lg" gap="sm" align="center">
          <Avatar icon={icon} tone={tone} size={sizes.thumbnail} />
          <Text role="heading" variant="title" align="center">
            {title}
          </Text>
          {entry.status === 'pending' && (
            <Text color="secondaryText" align="center">
              {'เงินจะเข้ากระเป๋าเมื่อร้านอนุมัติ\nไม่ต้องโอนซ้ำ'}
            </Text>
          )}
        </Stack>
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
