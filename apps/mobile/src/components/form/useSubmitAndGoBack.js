import { useNavigation } from '@react-navigation/native';

import { playSuccessHaptic } from '../../lib/haptics';
import { showToast } from '../../state/toast';

/** Returns a function that starts `mutation` with a body, and leaves the screen on success. */
export function useSubmitAndGoBack(mutation, successMessage) {
  const navigation = useNavigation();

  function handleSuccess() {
    playSuccessHaptic();
    showToast(successMessage);
    navigation.goBack();
  }

  return (body) => mutation.mutate(body, { onSuccess: handleSuccess });
}
