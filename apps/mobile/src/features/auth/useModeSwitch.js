import { useNavigation } from '@react-navigation/native';

import { selectWorkplace, setOperatorMode } from '../../state/operatorSelection';

/** Switches between the customer's tabs and the operator's. The mode survives a restart. */
export function useModeSwitch() {
  const navigation = useNavigation();
  return {
    /** `tab` is the name of the operator tab to open. */
    enterOperatorMode({ storeId, branchId, tab }) {
      selectWorkplace({ storeId, branchId });
      setOperatorMode(true);
      const state = {
        routes: [{ name: 'OperatorTabs', state: tab && { routes: [{ name: tab }] } }],
      };
      navigation.reset({ routes: [{ name: 'Operator', state }] });
    },

    enterCustomerMode() {
      setOperatorMode(false);
      navigation.reset({ routes: [{ name: 'CustomerTabs' }] });
    },
  };
}
