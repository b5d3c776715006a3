import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { useShopQuery } from '../../../api/discovery';
import {
  Button,
  EmptyState,
  Footer,
  QueryScreen,
  RefetchErrorNotice,
  Row,
  ScrollBody,
  Stack,
} from '../../../components/ui';
import { colors, radii } from '../../../theme';
import { ShopReviews } from '../../reviews/components/ShopReviews';
import { ServiceList } from '../components/ServiceList';
import { ShopCover } from '../components/ShopCover';
import { ShopDetails } from '../components/ShopDetails';
import { ShopSummary } from '../components/ShopSummary';
import { ShopTabs } from '../components/ShopTabs';
import { StaffPortfolios } from '../components/StaffPortfolios';

const TABS = [
  { label: 'บริการ', Content: ServiceList },
  { label: 'ผลงาน', Content: StaffPortfolios },
  { label: 'รีวิว', Content: ShopReviews },
  { label: 'ข้อมูลร้าน', Content: ShopDetails },
];

export function ShopScreen({ navigation, route }) {
  const { storeId, branchId } = route.params;
  const query = useShopQuery(storeId);
  const [tab, setTab] = useState(TABS[0]);
  const branches = query.data?.branches ?? [];
  const branch = branches.find(({ id }) => id === branchId) ?? branches[0];

  const renderUnavailable = ({ store }) => (
    <ScrollBody>
      <EmptyState
        icon="store-off-outline"
        title={store.name}
        message={store.isClosed ? 'ร้านนี้เลิกให้บริการแล้ว' : 'ร้านนี้ยังไม่เปิดรับจอง'}
        action={{
          label: 'ค้นหาร้านอื่น',
          onPress: () => navigation.popTo('CustomerTabs', { screen: 'Home' }),
        }}
      />
    </ScrollBody>
  );

  const renderShop = (shop) => (
    <>
      <ScrollBody onRefresh={query.refetch} style={styles.body} contentContainerStyle={null}>
        <Stack>
          <ShopCover store={shop.store} />
          <Stack gap="md" padding="lg" style={styles.panel}>
            <RefetchErrorNotice query={query} />
            <ShopSummary
              shop={shop}
              branch={branch}
              onBranchChange={(id) => navigation.setParams({ branchId: id })}
            />
            <Stack>
              <ShopTabs tabs={TABS} value={tab} onChange={setTab} />
              <tab.Content shop={shop} branch={branch} />
            </Stack>
          </Stack>
        </Stack>
      </ScrollBody>
      <Footer>
        <Row>
          <Button
            variant="outline"
            icon="chat-outline"
            label="แชท"
            onPress={() => navigation.navigate('ChatThread', { storeId })}
          />
          <Stack grow>
            <Button
              needsNetwork
              label={branch.isBookable ? 'จองคิว' : 'ยังไม่เปิดรับจอง'}
              disabled={!branch.isBookable}
              onPress={() => navigation.navigate('BookService', { storeId, branchId: branch.id })}
            />
          </Stack>
        </Row>
      </Footer>
    </>
  );

  return (
    <QueryScreen query={query} title="ร้าน" header={branch && false}>
      {branch ? renderShop : renderUnavailable}
    </QueryScreen>
  );
}

const styles = StyleSheet.create({
  body: { backgroundColor: colors.surface },
  panel: { marginTop: -radii.xl, borderRadius: radii.xl, backgroundColor: colors.surface },
});
