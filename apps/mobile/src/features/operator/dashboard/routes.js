import { StoreScreen } from './screens/StoreScreen';

export const storeTab = {
  name: 'Store',
  component: StoreScreen,
  label: 'ร้าน',
  icon: 'storefront-outline',
};

export const dashboardRoutes = [];
