import { ShopScreen } from './screens/ShopScreen';

export const storeRoutes = [
  { name: 'Shop', path: 'shops/:storeId', component: ShopScreen, isPublic: true },
];
