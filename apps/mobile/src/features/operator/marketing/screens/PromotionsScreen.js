import { useNavigation } from '@react-navigation/native';

import { usePromotionsQuery } from '../../../../api/promotions';
import { Button, EmptyState, Footer, QueryList, Screen } from '../../../../components/ui';
import { useWorkplace } from '../../workplace/useWorkplace';
import { FollowerNotice } from '../components/FollowerNotice';
import { PromotionCard } from '../components/PromotionCard';
import { sortPromotionsByStatus } from '../promotionDates';

export function PromotionsScreen() {
  const navigation = useNavigation();
  const { storeId } = useWorkplace();
  const query = usePromotionsQuery(storeId);
  return (
    <Screen title="โปรโมชัน" updatedAt={query.dataUpdatedAt}>
      <QueryList
        query={{ ...query, data: query.data && sortPromotionsByStatus(query.data) }}
        header={<FollowerNotice storeId={storeId} />}
        renderItem={(promotion) => <PromotionCard promotion={promotion} />}
        emptyState={
          <EmptyState
            icon="bullhorn-outline"
            title="ยังไม่มีโปรโมชัน"
            message="ร้านที่มีโปรโมชันจะมีป้ายเด่นในหน้าค้นหา"
          />
        }
      />
      <Footer>
        <Button
          icon="plus"
          label="สร้างโปรโมชัน"
          onPress={() => navigation.navigate('EditPromotion')}
        />
      </Footer>
    </Screen>
  );
}
