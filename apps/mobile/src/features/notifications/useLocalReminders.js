import { useEffect } from 'react';

import { buildReminders } from './reminders';
import { usePushPermission } from './usePushPermission';
import { useAdapters } from '../../adapters/context';
import { useOwnBookingsQuery } from '../../api/bookings';
import { useNotificationPreferencesQuery } from '../../api/notifications';

/** Returns undefined until every page is loaded. */
function useAllUpcomingBookings() {
  const { data, hasNextPage, isFetching, isError, fetchNextPage } = useOwnBookingsQuery({
    isUpcoming: true,
  });
  useEffect(() => {
    if (hasNextPage && !isFetching && !isError) {
      fetchNextPage({ cancelRefetch: false });
    }
  }, [data, hasNextPage, isFetching, isError, fetchNextPage]);
  return hasNextPage ? undefined : data;
}

/** Schedules reminders on the phone itself, so that they fire while the app is closed. */
export function useLocalReminders() {
  const { localReminders } = useAdapters();
  const bookings = useAllUpcomingBookings();
  const { data: preferences } = useNotificationPreferencesQuery();
  const { status } = usePushPermission();

  useEffect(() => {
    // With an input still unknown, as when offline, the scheduled reminders stay.
    if (bookings && preferences && status) {
      const isEnabled = preferences.reminders && status === 'granted';
      const reminders = isEnabled ? buildReminders(bookings) : [];
      localReminders.replaceReminders(reminders);
    }
  }, [bookings, preferences, status, localReminders]);
}
