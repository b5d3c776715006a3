import { useFavouriteCardsQuery } from '../../../api/discovery';
import { EmptyState, QueryList, Screen } from '../../../components/ui';
import { BranchCard } from '../components/BranchCard';

export function FavouritesScreen({ navigation }) {
  const query = useFavouriteCardsQuery();
  return (
    <Screen title="ร้านโปรด" updatedAt={query.dataUpdatedAt}>
      <QueryList
        query={query}
        getKey={(card) => card.store.id}
        renderItem={(card) => <BranchCard card={card} />}
        emptyState={
          <EmptyState
            icon="heart-outline"
            title="ยังไม่มีร้านโปรด"
            message={'แตะรูปหัวใจของร้านที่ชอบ\nเพื่อจองซ้ำได้ง่ายและรับข่าวโปรโมชัน'}
            action={{
              label: 'ค้นหาร้าน',
              onPress: () => navigation.popTo('CustomerTabs', { screen: 'Home' }),
            }}
          />
        }
      />
    </Screen>
  );
}
