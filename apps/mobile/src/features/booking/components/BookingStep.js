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

const STEP_COUNT = 4;

/** The frame of the four steps. `children` is a function of `resolveSelection`'s result. */
export function BookingStep({ step, title, children }) {
  const navigation = useNavigation();
  const { params } = useRoute();
  const query = useShopQuery(params.storeId);
  const returnToShop = () =>
    navigation.popTo('Shop', { storeId: params.storeId, branchId: params.branchId });

  function renderContent(shop) {
    const selection = resolveSelection(shop, params);
    return selection ? (
      <>
        <StepProgress step={step} stepCount={STEP_COUNT} />
        {children(selection)}
      </>
    ) : (
      <ScrollBody>
        <EmptyState
          icon="calendar-remove-outline"
          title="รายการที่เลือกปิดรับจองแล้ว"
          message="ร้านอาจเปลี่ยนสาขา บริการ หรือผู้ให้บริการ"
          action={{ label: 'ดูบริการของร้าน', onPress: returnToShop }}
        />
      </ScrollBody>
    );
  }

  return (
    <QueryScreen
      query={query}
      title={title}
      actions={<IconButton icon="close" label="ออกจากการจอง" onPress={returnToShop} />}
    >
      {renderContent}
    </QueryScreen>
  );
}
