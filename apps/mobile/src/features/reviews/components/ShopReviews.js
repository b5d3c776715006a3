import { useNavigation } from '@react-navigation/native';

import { RatingDistribution } from './RatingDistribution';
import { ReviewRow } from './ReviewRow';
import { useReviewsQuery } from '../../../api/reviews';
import { Avatar, Button, ListRow, QuerySection, RowGroup } from '../../../components/ui';

const PREVIEW_COUNT = 3;

export const NO_REVIEWS = { title: 'ร้านใหม่ ยังไม่มีรีวิว', message: 'ลูกค้าเขียนรีวิวได้หลังใช้บริการเสร็จ' };

export function ShopReviews({ shop: { store } }) {
  const navigation = useNavigation();
  const query = useReviewsQuery(store.id);
  if (store.rating.count === 0) {
    return (
      <ListRow
        title={NO_REVIEWS.title}
        subtitle={NO_REVIEWS.message}
        leading={<Avatar icon="star-outline" tone="warning" />}
      />
    );
  }
  return (
    <>
      <RatingDistribution rating={store.rating} />
      <QuerySection query={query}>
        {(reviews) => (
          <RowGroup>
            {reviews.slice(0, PREVIEW_COUNT).map((review) => (
              <ReviewRow key={review.id} review={review} />
            ))}
          </RowGroup>
        )}
      </QuerySection>
      {store.rating.count > PREVIEW_COUNT && (
        <Button
          variant="outline"
          label="ดูรีวิวทั้งหมด"
          onPress={() => navigation.navigate('Reviews', { storeId: store.id })}
        />
      )}
    </>
  );
}
