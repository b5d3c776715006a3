import { TabNavigator } from './TabNavigator';
import { CUSTOMER_TABS } from './customerRoutes';
import { SignInGate } from '../features/auth/components/SignInGate';
import { useSessionStore } from '../state/session';

export function CustomerTabs() {
  const hasSkippedSignIn = useSessionStore((state) => state.hasSkippedSignIn);
  return (
    <SignInGate allowsGuest={hasSkippedSignIn}>
      <TabNavigator tabs={CUSTOMER_TABS} />
    </SignInGate>
  );
}
