import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useState } from 'react';

import { OnDemand } from '../components/OnDemand';
import { useLastSignOut } from '../features/auth/session';
import { useOperatorSelectionStore } from '../state/operatorSelection';
import { useUser } from '../state/session';
import { navigationTheme } from '../theme';
import { CustomerTabs } from './CustomerTabs';
import { SessionEffects } from './SessionEffects';
import { CUSTOMER_ROUTES } from './customerRoutes';
import { HOME_STATE, linking } from './linking';
import { renderPrivateLayout, renderPublicLayout } from './screenLayouts';

const RootStack = createNativeStackNavigator();

function OperatorMode() {
  return (
    <OnDemand name="OperatorNavigator" importModule={() => import('./OperatorNavigator')}>
      {({ OperatorNavigator }) => <OperatorNavigator />}
    </OnDemand>
  );
}

const DOCUMENT_TITLE = { formatter: () => 'ตามนัด' };

export function RootNavigator({ onReady }) {
  const user = useUser();
  const isOperatorMode = useOperatorSelectionStore((state) => state.isOperatorMode);
  const lastSignOut = useLastSignOut();
  const [signOutAtLaunch] = useState(lastSignOut);
  const discardsLink = lastSignOut !== signOutAtLaunch && !lastSignOut.keepsLink;
  return (
    <NavigationContainer
      // A new key discards every screen of the user who signed out.
      key={lastSignOut.count}
      initialState={discardsLink ? HOME_STATE : undefined}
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
        <RootStack.Screen name="Operator" component={OperatorMode} layout={renderPrivateLayout} />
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
