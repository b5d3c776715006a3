import { EditRewardScreen } from './screens/EditRewardScreen';
import { LoyaltySettingsScreen } from './screens/LoyaltySettingsScreen';
import { RewardSetupScreen } from './screens/RewardSetupScreen';
import { VoucherScanScreen } from './screens/VoucherScanScreen';

export const loyaltySetupRoutes = [
  { name: 'LoyaltySettings', component: LoyaltySettingsScreen },
  { name: 'RewardSetup', component: RewardSetupScreen },
  { name: 'EditReward', component: EditRewardScreen },
  { name: 'VoucherScan', component: VoucherScanScreen },
];
