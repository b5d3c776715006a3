import { useNavigation } from '@react-navigation/native';

import { selectWorkplace, setOperatorMode } from '../../state/operatorSelection';

/** Switches between the customer's tabs and the operator's. The mode survives a restart. */
export function useModeSwitch() {
  const navigation = useNavigation();
  return {
    /** `tab` is the name of the operator tab to open, and `route` opens above it. */
    enterOperatorMode({ storeId, branchId, tab, route }) {
      selectWorkplace({ storeId, branchId });
      setOperatorMode(true);
      const tabsRoute = { name: 'OperatorTabs', state: tab && { routes: [{ name: tab }] } };
      const routes = route ? [tabsRoute, route] : [tabsRoute];
      navigation.reset({ routes: [{ name: 'Operator', state: { routes } }] });
    },

    enterCustomerMode() {
      setOperatorMode(false);
      navigation.reset({ routes: [{ name: 'CustomerTabs' }] });
    },
  };
}
