import { StyleSheet } from 'react-native';

import { useStoreSetupQuery } from '../../../../api/stores';
import { StoreAvatar } from '../../../../components/StoreCover';
import {
  Avatar,
  Button,
  Footer,
  GradientCard,
  ListCard,
  ListRow,
  Notice,
  QuerySection,
  Screen,
  ScrollBody,
  Text,
} from '../../../../components/ui';
import { CATEGORIES } from '../../../../lib/categories';
import { sizes, spacing } from '../../../../theme';
import { useModeSwitch } from '../../../auth/useModeSwitch';
import { describeService } from '../../../booking/shopSelection';
import { formatHours, formatWeekdays } from '../hours';

function SetupSummary({ setup }) {
  const { store } = setup;
  const [branch] = setup.branches;
  const [service] = setup.services;
  const [staffMember] = setup.staff;
  return (
    <ListCard>
      <ListRow
        title={store.name}
        subtitle={CATEGORIES[store.category].label}
        leading={<StoreAvatar store={store} />}
      />
      <ListRow
        title={branch.name}
        subtitle={formatHours(branch.hours)}
        leading={<Avatar icon="map-marker-outline" />}
      />
      <ListRow
        title={service.name}
        subtitle={describeService(service)}
        leading={<Avatar icon="tag-outline" />}
      />
      <ListRow
        title={staffMember.name}
        subtitle={formatWeekdays(staffMember.workingWeekdays)}
        leading={<Avatar name={staffMember.name} />}
      />
    </ListCard>
  );
}

export function StoreReadyScreen({ route }) {
  const { storeId } = route.params;
  const query = useStoreSetupQuery(storeId);
  const { enterOperatorMode } = useModeSwitch();
  return (
    <Screen header={false}>
      <ScrollBody>
        <GradientCard style={styles.banner}>
          <Avatar icon="check-bold" tone="action" size={sizes.thumbnail} />
          <Text role="heading" variant="title" color="onPrimary" align="center">
            ร้านพร้อมรับจองแล้ว
          </Text>
          <Text color="onPrimaryMuted" align="center">
            ลูกค้าค้นหาและจองได้ตั้งแต่ตอนนี้
          </Text>
        </GradientCard>
        <QuerySection query={query}>{(setup) => <SetupSummary setup={setup} />}</QuerySection>
        <Notice icon="lightbulb-outline">เพิ่มบริการ เชิญทีมงาน และแชร์ลิงก์จองให้ลูกค้าได้ที่แท็บ “ร้าน”</Notice>
      </ScrollBody>
      <Footer>
        <Button label="เข้าโหมดร้าน" onPress={() => enterOperatorMode({ storeId })} />
      </Footer>
    </Screen>
  );
}

const styles = StyleSheet.create({
  banner: { alignItems: 'center', marginTop: spacing.md, paddingVertical: spacing.xxl },
});
