import { useNavigation } from '@react-navigation/native';

import { EmptyState, ScrollBody } from '../../../../components/ui';

function MissingRowState({ storeId, routeName, actionLabel, ...props }) {
  const navigation = useNavigation();
  const action = { label: actionLabel, onPress: () => navigation.navigate(routeName, { storeId }) };
  return (
    <ScrollBody>
      <EmptyState action={action} {...props} />
    </ScrollBody>
  );
}

/** Renders `children` once the store has a branch, and until then leads to that step. */
export function BranchGate({ setup, children }) {
  return setup.branches.length > 0 ? (
    children
  ) : (
    <MissingRowState
      storeId={setup.store.id}
      routeName="FirstBranch"
      icon="map-marker-outline"
      title="ร้านยังไม่มีสาขา"
      message="กรุณาเพิ่มสาขาก่อนทำขั้นตอนนี้"
      actionLabel="เพิ่มสาขา"
    />
  );
}

/** Like `BranchGate`, for a staff form, which also needs a service. */
export function StaffFormGate({ setup, children }) {
  return (
    <BranchGate setup={setup}>
      {setup.services.length > 0 ? (
        children
      ) : (
        <MissingRowState
          storeId={setup.store.id}
          routeName="FirstService"
          icon="tag-outline"
          title="ร้านยังไม่มีบริการ"
          message="กรุณาเพิ่มบริการก่อนทำขั้นตอนนี้"
          actionLabel="เพิ่มบริการ"
        />
      )}
    </BranchGate>
  );
}
