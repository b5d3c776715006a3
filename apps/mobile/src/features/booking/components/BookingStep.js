import { useNavigation, useRoute } from '@react-navigation/native';

import { useShopQuery } from '../../../api/discovery';
import {
  EmptyState,
  IconButton,
  QueryScreen,
  ScrollBody,
  StepProgress,
} from '../../../components/ui';
import { resolveSelection } from '../shopSelection';

const STEP_ROUTE_NAMES = ['BookService', 'BookStaff', 'BookTime', 'BookSummary'];

/** The frame of the four steps. `children` is a function of `resolveSelection`'s result. */
export function BookingStep({ title, children }) {
  const navigation = useNavigation();
  const { name, params } = useRoute();
  const query = useShopQuery(params.storeId);

  function closeSteps() {
    const { routes, index } = navigation.getState();
    navigation.pop(index - routes.findLastIndex((route) => !STEP_ROUTE_NAMES.includes(route.name)));
  }

  function openShop() {
    closeSteps();
    navigation.navigate('Shop', { storeId: params.storeId, branchId: params.branchId });
  }

  function renderContent(shop) {
    const selection = resolveSelection(shop, params);
    return selection ? (
      <>
        <StepProgress
          step={STEP_ROUTE_NAMES.indexOf(name) + 1}
          stepCount={STEP_ROUTE_NAMES.length}
        />
        {children(selection)}
      </>
    ) : (
      <ScrollBody>
        <EmptyState
          icon="calendar-remove-outline"
          title="รายการที่เลือกปิดรับจองแล้ว"
          message="ร้านอาจเปลี่ยนสาขา บริการ หรือผู้ให้บริการ"
          action={{ label: 'ดูบริการของร้าน', onPress: openShop }}
        />
      </ScrollBody>
    );
  }

  return (
    <QueryScreen
      query={query}
      title={title}
      actions={<IconButton icon="close" label="ออกจากการจอง" onPress={closeSteps} />}
    >
      {renderContent}
    </QueryScreen>
  );
}
