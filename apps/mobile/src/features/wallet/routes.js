import { StoreAccountScreen } from './screens/StoreAccountScreen';
import { TopupScreen } from './screens/TopupScreen';
import { WalletsScreen } from './screens/WalletsScreen';

export const walletsTab = {
  name: 'Wallets',
  path: 'wallets',
  component: WalletsScreen,
  label: 'กระเป๋า',
  icon: 'wallet-outline',
};

export const walletRoutes = [
  { name: 'StoreAccount', path: 'wallets/:storeId', component: StoreAccountScreen },
  { name: 'Topup', path: 'wallets/:storeId/topup', component: TopupScreen },
];
