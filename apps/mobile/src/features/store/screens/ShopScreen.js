import { useNavigation } from '@react-navigation/native';

import { useShopQuery } from '../../../api/discovery';
import {
  Button,
  EmptyState,
  Footer,
  QueryScreen,
  Row,
  Screen,
  ScrollBody,
  Stack,
} from '../../../components/ui';
import { ShopBody } from '../components/ShopBody';

function UnavailableShop({ store }) {
  const navigation = useNavigation();
  return (
    <ScrollBody>
      <EmptyState
        icon="store-off-outline"
        title={store.isClosed ? 'ร้านนี้เลิกให้บริการแล้ว' : 'ร้านนี้ยังไม่เปิดรับจอง'}
        message={store.name}
        action={{
          label: 'ค้นหาร้านอื่น',
          onPress: () => navigation.popTo('CustomerTabs', { screen: 'Home' }),
        }}
      />
    </ScrollBody>
  );
}

export function ShopScreen({ navigation, route }) {
  const { storeId, branchId } = route.params;
  const query = useShopQuery(storeId);
  const branches = query.data?.branches ?? [];
  const branch = branches.find(({ id }) => id === branchId) ?? branches[0];
  if (!branch) {
    return (
      <QueryScreen query={query} title="ร้าน">
        {({ store }) => <UnavailableShop store={store} />}
      </QueryScreen>
    );
  }
  return (
    <Screen header={false} updatedAt={query.dataUpdatedAt}>
      <ShopBody
        key={storeId}
        query={query}
        branch={branch}
        onBranchChange={(id) => navigation.setParams({ branchId: id })}
      />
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
    </Screen>
  );
}
