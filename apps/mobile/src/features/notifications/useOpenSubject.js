/**
 * What a tap on an inbox row or an alert acts on. A chat message's alert has no inbox row, so no `id`.
 *
 * @import { Schemas } from '../../api/queries'
 * @typedef {object} AlertData
 * @property {number} [id]
 * @property {Schemas['NotificationKind'] | 'chat_message'} kind
 * @property {Schemas['NotificationSubject'] & { customerId?: string }} subject
 */
import { useNavigation } from '@react-navigation/native';

import { KINDS } from './kinds';
import { useMarkNotificationsReadMutation } from '../../api/notifications';
import { useOperatorSelectionStore } from '../../state/operatorSelection';
import { useModeSwitch } from '../auth/useModeSwitch';

/** @returns {(data: AlertData) => void} Opens the subject, and marks its inbox row as read. */
export function useOpenSubject() {
  const navigation = useNavigation();
  const { enterOperatorMode } = useModeSwitch();
  const markReadMutation = useMarkNotificationsReadMutation();

  return ({ id, kind, subject }) => {
    if (id) {
      markReadMutation.mutate({ notificationId: id });
    }
    const { operatorTab, getRoute } = KINDS[kind];
    const route = getRoute?.(subject);
    if (operatorTab) {
      // A slip or a review belongs to no branch, so the operator's own selection stays.
      const branchId = subject.branchId ?? useOperatorSelectionStore.getState().branchId;
      enterOperatorMode({ storeId: subject.storeId, branchId, tab: operatorTab, route });
    } else {
      navigation.navigate(route.name, route.params);
    }
  };
}
