import { AddBookingScreen } from './screens/AddBookingScreen';
import { ConflictsScreen } from './screens/ConflictsScreen';
import { MoveBookingScreen } from './screens/MoveBookingScreen';
import { OperatorBookingScreen } from './screens/OperatorBookingScreen';
import { ScheduleScreen } from './screens/ScheduleScreen';

export const scheduleTab = {
  name: 'Schedule',
  component: ScheduleScreen,
  label: 'ตารางนัด',
  icon: 'calendar-month-outline',
};

export const scheduleRoutes = [
  { name: 'OperatorBooking', component: OperatorBookingScreen },
  { name: 'MoveBooking', component: MoveBookingScreen },
  { name: 'AddBooking', component: AddBookingScreen },
  { name: 'Conflicts', component: ConflictsScreen },
];
