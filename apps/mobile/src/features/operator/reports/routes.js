import { ReportsScreen } from './screens/ReportsScreen';

export const reportRoutes = [{ name: 'Reports', component: ReportsScreen }];
