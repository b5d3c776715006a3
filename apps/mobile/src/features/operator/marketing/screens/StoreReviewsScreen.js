import { useNavigation } from '@react-navigation/native';

import { Row, Screen, TextLink } from '../../../../components/ui';
import { ReviewList } from '../../../reviews/components/ReviewList';
import { useWorkplace } from '../../workplace/useWorkplace';

export function StoreReviewsScreen() {
  const navigation = useNavigation();
  const { storeId } = useWorkplace();

  const renderReplyLink = (review) => (
    <Row>
      <TextLink
        icon={review.reply ? 'pencil-outline' : 'reply-outline'}
        label={review.reply ? 'แก้ไขคำตอบ' : 'ตอบกลับ'}
        onPress={() => navigation.navigate('ReviewReply', { reviewId: review.id })}
      />
    </Row>
  );
  return (
    <Screen title="รีวิวของร้าน">
      <ReviewList storeId={storeId} renderActions={renderReplyLink} />
    </Screen>
  );
}
