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
import {
  selectWorkplace,
  setOperatorMode,
  useOperatorSelectionStore,
} from '../../state/operatorSelection';

/** @returns {(data: AlertData) => void} Opens the subject, and marks its inbox row as read. */
export function useOpenSubject() {
  const navigation = useNavigation();
  const readMarking = useMarkNotificationsReadMutation();

  function openOperatorDestination({ storeId, branchId }, { operatorTab, screen, params }) {
    // A slip or a review belongs to no branch, so the operator's own selection stays.
    const selectedBranchId = useOperatorSelectionStore.getState().branchId;
    selectWorkplace({ storeId, branchId: branchId ?? selectedBranchId });
    setOperatorMode(true);
    const tabsRoute = { name: 'OperatorTabs', state: { routes: [{ name: operatorTab }] } };
    const routes = screen ? [tabsRoute, { name: screen, params }] : [tabsRoute];
    navigation.reset({ routes: [{ name: 'Operator', state: { routes } }] });
  }

  return ({ id, kind, subject }) => {
    if (id) {
      readMarking.mutate({ notificationId: id });
    }
    const destination = KINDS[kind].getDestination(subject);
    if (destination.operatorTab) {
      openOperatorDestination(subject, destination);
    } else {
      navigation.navigate(destination.screen, destination.params);
    }
  };
}
