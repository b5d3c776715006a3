import { BookServiceScreen } from './screens/BookServiceScreen';
import { BookStaffScreen } from './screens/BookStaffScreen';
import { BookSummaryScreen } from './screens/BookSummaryScreen';
import { BookTimeScreen } from './screens/BookTimeScreen';
import { BookingDetailScreen } from './screens/BookingDetailScreen';
import { BookingsScreen } from './screens/BookingsScreen';
import { RescheduleScreen } from './screens/RescheduleScreen';

export const bookingsTab = {
  name: 'Bookings',
  path: 'bookings',
  component: BookingsScreen,
  label: 'การจอง',
  icon: 'calendar-check-outline',
};

/** Each step passes its parameters on, adding serviceId, staffId (absent for any), then start. */
export const bookingRoutes = [
  { name: 'BookService', path: 'shops/:storeId/book/service', component: BookServiceScreen },
  { name: 'BookStaff', path: 'shops/:storeId/book/staff', component: BookStaffScreen },
  { name: 'BookTime', path: 'shops/:storeId/book/time', component: BookTimeScreen },
  { name: 'BookSummary', path: 'shops/:storeId/book/summary', component: BookSummaryScreen },
  { name: 'BookingDetail', path: 'bookings/:bookingId', component: BookingDetailScreen },
  { name: 'Reschedule', path: 'bookings/:bookingId/reschedule', component: RescheduleScreen },
];
