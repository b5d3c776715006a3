import { AdjustBalanceScreen } from './screens/AdjustBalanceScreen';
import { AdjustPointsScreen } from './screens/AdjustPointsScreen';
import { CustomerDetailScreen } from './screens/CustomerDetailScreen';
import { CustomerNoteScreen } from './screens/CustomerNoteScreen';
import { CustomersScreen } from './screens/CustomersScreen';
import { PayoutScreen } from './screens/PayoutScreen';

export const customerManagementRoutes = [
  { name: 'Customers', component: CustomersScreen },
  { name: 'CustomerDetail', component: CustomerDetailScreen },
  { name: 'CustomerNote', component: CustomerNoteScreen },
  { name: 'AdjustBalance', component: AdjustBalanceScreen },
  { name: 'AdjustPoints', component: AdjustPointsScreen },
  { name: 'Payout', component: PayoutScreen },
];
