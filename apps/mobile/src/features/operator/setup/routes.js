import { AddTimeOffScreen } from './screens/AddTimeOffScreen';
import { AvailabilityScreen } from './screens/AvailabilityScreen';
import { BranchesScreen } from './screens/BranchesScreen';
import { CreateStoreScreen } from './screens/CreateStoreScreen';
import { EditBranchScreen } from './screens/EditBranchScreen';
import { EditServiceScreen } from './screens/EditServiceScreen';
import { EditStaffScreen } from './screens/EditStaffScreen';
import { EditStoreScreen } from './screens/EditStoreScreen';
import { FirstBranchScreen } from './screens/FirstBranchScreen';
import { FirstServiceScreen } from './screens/FirstServiceScreen';
import { FirstStaffScreen } from './screens/FirstStaffScreen';
import { JoinStoreScreen } from './screens/JoinStoreScreen';
import { ServicesScreen } from './screens/ServicesScreen';
import { StaffListScreen } from './screens/StaffListScreen';
import { StoreReadyScreen } from './screens/StoreReadyScreen';
import { TeamScreen } from './screens/TeamScreen';

/** These need no workplace. */
export const onboardingRoutes = [
  { name: 'CreateStore', component: CreateStoreScreen },
  { name: 'FirstBranch', component: FirstBranchScreen },
  { name: 'FirstService', component: FirstServiceScreen },
  { name: 'FirstStaff', component: FirstStaffScreen },
  { name: 'StoreReady', component: StoreReadyScreen },
  { name: 'JoinStore', component: JoinStoreScreen },
];

export const setupRoutes = [
  { name: 'EditStore', component: EditStoreScreen },
  { name: 'Branches', component: BranchesScreen },
  { name: 'EditBranch', component: EditBranchScreen },
  { name: 'Services', component: ServicesScreen },
  { name: 'EditService', component: EditServiceScreen },
  { name: 'StaffList', component: StaffListScreen },
  { name: 'EditStaff', component: EditStaffScreen },
  { name: 'Availability', component: AvailabilityScreen },
  { name: 'AddTimeOff', component: AddTimeOffScreen },
  { name: 'Team', component: TeamScreen },
];
