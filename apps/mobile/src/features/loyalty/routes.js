import { VouchersScreen } from './screens/VouchersScreen';

export const loyaltyRoutes = [
  { name: 'Vouchers', path: 'wallets/:storeId/vouchers', component: VouchersScreen },
];
