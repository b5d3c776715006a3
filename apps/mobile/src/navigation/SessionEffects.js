import { useEffect } from 'react';

import { useProfileQuery } from '../api/accounts';
import { useOwnBookingsQuery } from '../api/bookings';
import { useStoreAccountsQuery } from '../api/storeAccounts';
import { useChatDelivery } from '../features/chat/useChatDelivery';
import { useNotificationDelivery } from '../features/notifications/useNotificationDelivery';
import { playSuccessHaptic } from '../lib/haptics';
import { useQueryInvalidation } from '../realtime/useQueryInvalidation';
import { useSocketEvent } from '../realtime/useSocketEvent';
import { updateUser } from '../state/session';

/** What runs for as long as a user is signed in, whichever screen is open. */
export function SessionEffects({ userId }) {
  useQueryInvalidation(userId);
  useNotificationDelivery();
  useChatDelivery(userId);
  useSocketEvent('queue:update', ({ customerId, status }) => {
    if (customerId === userId && status === 'called') {
      playSuccessHaptic();
    }
  });

  // Keeps the offline copies current, even if their screens are never opened.
  useOwnBookingsQuery({ isUpcoming: true });
  useStoreAccountsQuery();

  const { data: profile } = useProfileQuery();
  useEffect(() => {
    if (profile) {
      updateUser(profile);
    }
  }, [profile]);

  return null;
}
