const getBookingDestination = ({ bookingId }) => ({
  screen: 'BookingDetail',
  params: { bookingId },
});

/**
 * The inbox icon of each `NotificationKind`, and the route that its subject opens. A destination
 * with `operatorTab` is in operator mode, where its `screen` opens above that tab.
 */
export const KINDS = {
  reminder: { icon: 'alarm', tone: 'warning', getDestination: getBookingDestination },
  queue: { icon: 'bullhorn-outline', getDestination: getBookingDestination },
  booking: { icon: 'calendar-check-outline', getDestination: getBookingDestination },
  waitlist: {
    icon: 'calendar-clock-outline',
    tone: 'success',
    getDestination: ({ storeId, branchId, serviceId, staffId, businessDate }) => ({
      screen: 'BookTime',
      params: { storeId, branchId, serviceId, date: businessDate, ...(staffId && { staffId }) },
    }),
  },
  wallet: {
    icon: 'wallet-outline',
    getDestination: ({ storeId }) => ({
      screen: 'StoreAccount',
      params: { storeId, tab: 'wallet' },
    }),
  },
  membership: {
    icon: 'crown-outline',
    tone: 'warning',
    getDestination: ({ storeId }) => ({
      screen: 'StoreAccount',
      params: { storeId, tab: 'membership' },
    }),
  },
  promotion: {
    icon: 'tag-outline',
    tone: 'warning',
    getDestination: ({ storeId }) => ({ screen: 'Shop', params: { storeId } }),
  },
  review_reply: {
    icon: 'message-reply-text-outline',
    getDestination: ({ storeId }) => ({ screen: 'Reviews', params: { storeId } }),
  },
  store_booking: {
    icon: 'storefront-outline',
    getDestination: ({ bookingId }) => ({
      operatorTab: 'Queue',
      screen: 'OperatorBooking',
      params: { bookingId },
    }),
  },
  store_topup: {
    icon: 'receipt-text-check-outline',
    tone: 'success',
    getDestination: () => ({ operatorTab: 'Slips' }),
  },
  store_review: {
    icon: 'star-outline',
    tone: 'warning',
    getDestination: () => ({ operatorTab: 'Store', screen: 'StoreReviews' }),
  },
  // Only ever an alert: a chat message has no inbox row.
  chat_message: {
    getDestination: ({ storeId, customerId }) => ({
      screen: 'ChatThread',
      params: { storeId, customerId },
    }),
  },
};
