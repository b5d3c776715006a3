import { PaymentSettingsScreen } from './screens/PaymentSettingsScreen';
import { SlipReviewScreen } from './screens/SlipReviewScreen';
import { SlipsScreen } from './screens/SlipsScreen';
import { usePendingSlipCount } from './usePendingSlipCount';

export const slipsTab = {
  name: 'Slips',
  component: SlipsScreen,
  label: 'สลิป',
  icon: 'receipt-text-outline',
  useBadgeCount: usePendingSlipCount,
};

export const paymentRoutes = [
  { name: 'SlipReview', component: SlipReviewScreen },
  { name: 'PaymentSettings', component: PaymentSettingsScreen },
];
