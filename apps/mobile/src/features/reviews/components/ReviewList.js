import { RatingDistribution } from './RatingDistribution';
import { ReviewRow } from './ReviewRow';
import { NO_REVIEWS } from './ShopReviews';
import { useShopQuery } from '../../../api/discovery';
import { useReviewsQuery } from '../../../api/reviews';
import { EmptyState, ListCard, QueryList } from '../../../components/ui';

/** A store's rating and all of its reviews. `renderActions(review)` goes under each. */
export function ReviewList({ storeId, renderActions }) {
  const query = useReviewsQuery(storeId);
  const rating = useShopQuery(storeId).data?.store.rating;
  return (
    <QueryList
      isGrouped
      query={query}
      header={
        rating?.count > 0 && (
          <ListCard>
            <RatingDistribution rating={rating} />
          </ListCard>
        )
      }
      renderItem={(review) => <ReviewRow review={review}>{renderActions?.(review)}</ReviewRow>}
      emptyState={<EmptyState icon="star-outline" {...NO_REVIEWS} />}
    />
  );
}
