const getBookingRoute = ({ bookingId }) => ({ name: 'BookingDetail', params: { bookingId } });

/**
 * The inbox icon of each `NotificationKind`, and the route that its subject opens. A kind with
 * `operatorTab` opens that tab in operator mode, with its route, if it has one, above it.
 */
export const KINDS = {
  reminder: { icon: 'alarm', tone: 'warning', getRoute: getBookingRoute },
  queue: { icon: 'bullhorn-outline', getRoute: getBookingRoute },
  booking: { icon: 'calendar-check-outline', getRoute: getBookingRoute },
  waitlist: {
    icon: 'calendar-clock-outline',
    tone: 'success',
    getRoute: ({ storeId, branchId, serviceId, staffId, businessDate }) => ({
      name: 'BookTime',
      params: { storeId, branchId, serviceId, date: businessDate, ...(staffId && { staffId }) },
    }),
  },
  wallet: {
    icon: 'wallet-outline',
    getRoute: ({ storeId }) => ({ name: 'StoreAccount', params: { storeId, tab: 'wallet' } }),
  },
  membership: {
    icon: 'crown-outline',
    tone: 'warning',
    getRoute: ({ storeId }) => ({ name: 'StoreAccount', params: { storeId, tab: 'membership' } }),
  },
  promotion: {
    icon: 'tag-outline',
    tone: 'warning',
    getRoute: ({ storeId }) => ({ name: 'Shop', params: { storeId } }),
  },
  review_reply: {
    icon: 'message-reply-text-outline',
    getRoute: ({ storeId }) => ({ name: 'Reviews', params: { storeId } }),
  },
  store_booking: {
    icon: 'storefront-outline',
    operatorTab: 'Queue',
    getRoute: ({ bookingId }) => ({ name: 'OperatorBooking', params: { bookingId } }),
  },
  store_topup: { icon: 'receipt-text-check-outline', tone: 'success', operatorTab: 'Slips' },
  store_review: {
    icon: 'star-outline',
    tone: 'warning',
    operatorTab: 'Store',
    getRoute: () => ({ name: 'StoreReviews' }),
  },
  // An alert only: a chat message has no inbox row.
  chat_message: {
    getRoute: ({ storeId, customerId }) => ({
      name: 'ChatThread',
      params: { storeId, customerId },
    }),
  },
};
