/**
 * What a tap on an inbox row or an alert acts on. A chat message's alert has no inbox row, so no `id`.
 *
 * @import { Schemas } from '../../api/queries'
 * @typedef {object} AlertData
 * @property {number} [id]
 * @property {Schemas['NotificationKind'] | 'chat_message'} kind
 * @property {Schemas['NotificationSubject'] & { customerId?: string }} subject
 */
import { useNavigation } from '@react-navigation/native';

import { useMarkNotificationsReadMutation } from '../../api/notifications';
import { useOperatorSelectionStore } from '../../state/operatorSelection';
import { useModeSwitch } from '../auth/useModeSwitch';

const getBookingDestination = ({ bookingId }) => ({
  screen: 'BookingDetail',
  params: { bookingId },
});

/** A destination with `operatorTab` is in operator mode, and its `screen` opens above that tab. */
const DESTINATION_GETTERS_BY_KIND = {
  reminder: getBookingDestination,
  queue: getBookingDestination,
  booking: getBookingDestination,
  waitlist: ({ storeId, branchId, serviceId, staffId, businessDate }) => ({
    screen: 'BookTime',
    params: { storeId, branchId, serviceId, date: businessDate, ...(staffId && { staffId }) },
  }),
  wallet: ({ storeId }) => ({ screen: 'StoreAccount', params: { storeId, tab: 'wallet' } }),
  membership: ({ storeId }) => ({ screen: 'StoreAccount', params: { storeId, tab: 'membership' } }),
  promotion: ({ storeId }) => ({ screen: 'Shop', params: { storeId } }),
  review_reply: ({ storeId }) => ({ screen: 'Reviews', params: { storeId } }),
  chat_message: ({ storeId, customerId }) => ({
    screen: 'ChatThread',
    params: { storeId, customerId },
  }),
  store_booking: ({ bookingId }) => ({
    operatorTab: 'Queue',
    screen: 'OperatorBooking',
    params: { bookingId },
  }),
  store_topup: () => ({ operatorTab: 'Slips' }),
  store_review: () => ({ operatorTab: 'Store', screen: 'StoreReviews' }),
};

/** @returns {(data: AlertData) => void} Opens the subject, and marks its inbox row as read. */
export function useOpenSubject() {
  const navigation = useNavigation();
  const { enterOperatorMode } = useModeSwitch();
  const readMarking = useMarkNotificationsReadMutation();

  function openOperatorDestination({ storeId, branchId }, { operatorTab, screen, params }) {
    // A slip or a review belongs to no branch, so the operator's own selection stays.
    const selectedBranchId = useOperatorSelectionStore.getState().branchId;
    enterOperatorMode({ storeId, branchId: branchId ?? selectedBranchId, tab: operatorTab });
    if (screen) {
      navigation.navigate('Operator', { screen, params });
    }
  }

  return ({ id, kind, subject }) => {
    if (id) {
      readMarking.mutate({ notificationId: id });
    }
    const destination = DESTINATION_GETTERS_BY_KIND[kind](subject);
    if (destination.operatorTab) {
      openOperatorDestination(subject, destination);
    } else {
      navigation.navigate(destination.screen, destination.params);
    }
  };
}
