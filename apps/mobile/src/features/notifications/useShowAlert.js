import { useOpenSubject } from './useOpenSubject';
import { usePushPermission } from './usePushPermission';
import { useAdapters } from '../../adapters/context';
import { showToast } from '../../state/toast';

/** Returns a function that shows an `Alert` as a system notification or, without permission, a toast. */
export function useShowAlert() {
  const { pushService, crashReporter } = useAdapters();
  const { status } = usePushPermission();
  const openSubject = useOpenSubject();
  return (alert) => {
    if (status === 'granted') {
      pushService.displayAlert(alert).catch(crashReporter.reportError);
    } else {
      const action = { label: 'เปิดดู', onPress: () => openSubject(alert.data) };
      showToast(`${alert.title}\n${alert.body}`, action);
    }
  };
}
