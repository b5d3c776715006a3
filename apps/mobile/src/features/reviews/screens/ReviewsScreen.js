import { Screen } from '../../../components/ui';
import { ReviewList } from '../components/ReviewList';

export function ReviewsScreen({ route }) {
  return (
    <Screen title="รีวิว">
      <ReviewList storeId={route.params.storeId} />
    </Screen>
  );
}
