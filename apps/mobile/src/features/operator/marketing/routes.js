import { EditPromotionScreen } from './screens/EditPromotionScreen';
import { PromotionsScreen } from './screens/PromotionsScreen';
import { ReviewReplyScreen } from './screens/ReviewReplyScreen';
import { StoreReviewsScreen } from './screens/StoreReviewsScreen';

export const marketingRoutes = [
  { name: 'Promotions', component: PromotionsScreen },
  { name: 'EditPromotion', component: EditPromotionScreen },
  { name: 'StoreReviews', component: StoreReviewsScreen },
  { name: 'ReviewReply', component: ReviewReplyScreen },
];
