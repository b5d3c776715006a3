import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { TabNavigator } from './TabNavigator';
import { renderPublicLayout } from './screenLayouts';
import { customerManagementRoutes } from '../features/operator/customers/routes';
import { dashboardRoutes, storeTab } from '../features/operator/dashboard/routes';
import { inboxTab } from '../features/operator/inbox/routes';
import { loyaltySetupRoutes } from '../features/operator/loyalty/routes';
import { marketingRoutes } from '../features/operator/marketing/routes';
import { paymentRoutes, slipsTab } from '../features/operator/payments/routes';
import { queueTab } from '../features/operator/queue/routes';
import { reportRoutes } from '../features/operator/reports/routes';
import { scheduleRoutes, scheduleTab } from '../features/operator/schedule/routes';
import { onboardingRoutes, setupRoutes } from '../features/operator/setup/routes';
import { WorkplaceGate } from '../features/operator/workplace/components/WorkplaceGate';

const OperatorStack = createNativeStackNavigator();

const OPERATOR_TABS = [queueTab, scheduleTab, slipsTab, inboxTab, storeTab];

const OperatorTabs = () => <TabNavigator tabs={OPERATOR_TABS} />;

const WORKPLACE_ROUTES = [
  { name: 'OperatorTabs', component: OperatorTabs },
  ...customerManagementRoutes,
  ...dashboardRoutes,
  ...loyaltySetupRoutes,
  ...marketingRoutes,
  ...paymentRoutes,
  ...reportRoutes,
  ...scheduleRoutes,
  ...setupRoutes,
];

const renderWorkplaceLayout = (props) => <WorkplaceGate>{renderPublicLayout(props)}</WorkplaceGate>;

function renderScreens(routes, layout) {
  return routes.map(({ name, component }) => (
    <OperatorStack.Screen key={name} name={name} component={component} layout={layout} />
  ));
}

export function OperatorNavigator() {
  return (
    <OperatorStack.Navigator screenOptions={{ headerShown: false }}>
      {renderScreens(WORKPLACE_ROUTES, renderWorkplaceLayout)}
      {renderScreens(onboardingRoutes, renderPublicLayout)}
    </OperatorStack.Navigator>
  );
}
