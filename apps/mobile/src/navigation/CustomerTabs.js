import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';

import { TabNavigator } from './TabNavigator';
import { CUSTOMER_TABS } from './customerRoutes';
import { SignInGate } from '../features/auth/components/SignInGate';
import { useSessionStore } from '../state/session';

export function CustomerTabs() {
  const hasSkippedSignIn = useSessionStore((state) => state.hasSkippedSignIn);
  const isFocused = useIsFocused();
  const [hasBeenFocused, setHasBeenFocused] = useState(isFocused);
  if (isFocused && !hasBeenFocused) {
    setHasBeenFocused(true);
  }
  // Under a linked screen, Home would ask for the location and download its list unseen.
  if (!hasBeenFocused) {
    return null;
  }
  return (
    <SignInGate allowsGuest={hasSkippedSignIn}>
      <TabNavigator tabs={CUSTOMER_TABS} />
    </SignInGate>
  );
}
