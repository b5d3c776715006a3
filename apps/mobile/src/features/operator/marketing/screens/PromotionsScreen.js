import { useNavigation } from '@react-navigation/native';

import { usePromotionsQuery } from '../../../../api/promotions';
import { Screen } from '../../../../components/ui';
import { EditableList } from '../../workplace/components/EditableList';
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
      <EditableList
        query={{ ...query, data: query.data && sortPromotionsByStatus(query.data) }}
        header={<FollowerNotice storeId={storeId} />}
        renderItem={(promotion) => <PromotionCard promotion={promotion} />}
        emptyStateProps={{
          icon: 'bullhorn-outline',
          title: 'ยังไม่มีโปรโมชัน',
          message: 'ร้านที่มีโปรโมชันจะมีป้ายเด่นในหน้าค้นหา',
        }}
        addLabel="สร้างโปรโมชัน"
        onAddPress={() => navigation.navigate('EditPromotion')}
      />
    </Screen>
  );
}
