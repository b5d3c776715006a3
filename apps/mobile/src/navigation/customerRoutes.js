/**
 * A route's parameters are strings, so that its `path` restores it after a reload.
 *
 * @typedef {{ name: string, path: string, component: React.ComponentType, isPublic?: boolean }} Route
 * @typedef {Route & { label: string, icon: string, useBadgeCount?: () => number }} Tab
 */
import { authRoutes } from '../features/auth/routes';
import { bookingRoutes, bookingsTab } from '../features/booking/routes';
import { chatRoutes, chatsTab } from '../features/chat/routes';
import { discoveryRoutes, homeTab } from '../features/discovery/routes';
import { loyaltyRoutes } from '../features/loyalty/routes';
import { notificationRoutes } from '../features/notifications/routes';
import { accountTab, profileRoutes } from '../features/profile/routes';
import { reviewRoutes } from '../features/reviews/routes';
import { storeRoutes } from '../features/store/routes';
import { walletRoutes, walletsTab } from '../features/wallet/routes';

/** @type {Tab[]} */
export const CUSTOMER_TABS = [homeTab, bookingsTab, walletsTab, chatsTab, accountTab];

/** @type {Route[]} */
export const CUSTOMER_ROUTES = [
  ...authRoutes,
  ...bookingRoutes,
  ...chatRoutes,
  ...discoveryRoutes,
  ...loyaltyRoutes,
  ...notificationRoutes,
  ...profileRoutes,
  ...reviewRoutes,
  ...storeRoutes,
  ...walletRoutes,
];
