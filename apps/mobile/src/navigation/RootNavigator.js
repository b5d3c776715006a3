import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { lazy } from 'react';

import { useSignOutCount } from '../features/auth/session';
import { useOperatorSelectionStore } from '../state/operatorSelection';
import { useUser } from '../state/session';
import { navigationTheme } from '../theme';
import { CustomerTabs } from './CustomerTabs';
import { SessionEffects } from './SessionEffects';
import { CUSTOMER_ROUTES } from './customerRoutes';
import { linking } from './linking';
import { renderPrivateLayout, renderPublicLayout } from './screenLayouts';

const RootStack = createNativeStackNavigator();

// The mini-app downloads operator screens only when someone opens them.
const OperatorNavigator = lazy(() => import('./OperatorNavigator'));

const DOCUMENT_TITLE = { formatter: () => 'ตามนัด' };

export function RootNavigator({ onReady }) {
  const user = useUser();
  const isOperatorMode = useOperatorSelectionStore((state) => state.isOperatorMode);
  // A new key discards every screen of the user who signed out.
  const signOutCount = useSignOutCount();
  return (
    <NavigationContainer
      key={signOutCount}
      theme={navigationTheme}
      linking={linking}
      documentTitle={DOCUMENT_TITLE}
      onReady={onReady}
    >
      <RootStack.Navigator
        initialRouteName={isOperatorMode ? 'Operator' : 'CustomerTabs'}
        screenOptions={{ headerShown: false }}
      >
        <RootStack.Screen
          name="CustomerTabs"
          component={CustomerTabs}
          layout={renderPublicLayout}
        />
        <RootStack.Screen
          name="Operator"
          component={OperatorNavigator}
          layout={renderPrivateLayout}
        />
        {CUSTOMER_ROUTES.map(({ name, component, isPublic }) => (
          <RootStack.Screen
            key={name}
            name={name}
            component={component}
            layout={isPublic ? renderPublicLayout : renderPrivateLayout}
          />
        ))}
      </RootStack.Navigator>
      {user && <SessionEffects userId={user.id} />}
    </NavigationContainer>
  );
}
