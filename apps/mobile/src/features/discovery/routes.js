import { HomeScreen } from './screens/HomeScreen';

export const homeTab = {
  name: 'Home',
  path: '',
  component: HomeScreen,
  label: 'หน้าแรก',
  icon: 'home-variant-outline',
};

export const discoveryRoutes = [];
