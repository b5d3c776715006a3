import { ReviewsScreen } from './screens/ReviewsScreen';
import { WriteReviewScreen } from './screens/WriteReviewScreen';

export const reviewRoutes = [
  { name: 'Reviews', path: 'shops/:storeId/reviews', component: ReviewsScreen, isPublic: true },
  { name: 'WriteReview', path: 'bookings/:bookingId/review', component: WriteReviewScreen },
];
