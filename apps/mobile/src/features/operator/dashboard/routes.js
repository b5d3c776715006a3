import { CloseStoreScreen } from './screens/CloseStoreScreen';
import { ShopLinkScreen } from './screens/ShopLinkScreen';
import { StoreScreen } from './screens/StoreScreen';

export const storeTab = {
  name: 'Store',
  component: StoreScreen,
  label: 'ร้าน',
  icon: 'storefront-outline',
};

export const dashboardRoutes = [
  { name: 'ShopLink', component: ShopLinkScreen },
  { name: 'CloseStore', component: CloseStoreScreen },
];
