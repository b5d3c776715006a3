import { CompareScreen } from './screens/CompareScreen';
import { FavouritesScreen } from './screens/FavouritesScreen';
import { HomeScreen } from './screens/HomeScreen';

export const homeTab = {
  name: 'Home',
  path: '',
  component: HomeScreen,
  label: 'หน้าแรก',
  icon: 'home-variant-outline',
};

export const discoveryRoutes = [
  { name: 'Compare', path: 'compare/:branchIds', component: CompareScreen, isPublic: true },
  { name: 'Favourites', path: 'favourites', component: FavouritesScreen },
];
