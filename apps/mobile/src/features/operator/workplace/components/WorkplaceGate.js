import { useOperatedStoresQuery, useStoreSetupQuery } from '../../../../api/stores';
import {
  Button,
  EmptyState,
  QueryPlaceholder,
  Screen,
  ScrollBody,
  TabHeader,
} from '../../../../components/ui';
import { useOperatorSelectionStore } from '../../../../state/operatorSelection';
import { useModeSwitch } from '../../../auth/useModeSwitch';
import { findById, isActive } from '../catalog';
import { WorkplaceContext } from '../useWorkplace';

// Polling advances `businessDate` overnight, and brings the changes made on other devices.
const SETUP_REFETCH_INTERVAL_MS = 60_000;

function GateScreen({ children }) {
  const { enterCustomerMode } = useModeSwitch();
  return (
    <Screen header={<TabHeader title="โหมดร้าน" />}>
      <ScrollBody>
        {children}
        <Button variant="outline" label="กลับไปโหมดลูกค้า" onPress={enterCustomerMode} />
      </ScrollBody>
    </Screen>
  );
}

const renderPlaceholder = (query) => (
  <GateScreen>
    <QueryPlaceholder query={query} />
  </GateScreen>
);

function WorkplaceProvider({ storeId, children }) {
  const query = useStoreSetupQuery(storeId, { refetchInterval: SETUP_REFETCH_INTERVAL_MS });
  const branchId = useOperatorSelectionStore((state) => state.branchId);
  const setup = query.data;
  if (!setup) {
    return renderPlaceholder(query);
  }
  const { branches, role } = setup;
  const workplace = {
    ...setup,
    storeId,
    branch: findById(branches, branchId) ?? branches.find(isActive) ?? branches[0],
    isOwner: role === 'owner',
    hasBookableBranch: branches.some(({ isBookable }) => isBookable),
  };
  return <WorkplaceContext value={workplace}>{children}</WorkplaceContext>;
}

/** Provides `useWorkplace` to `children`, or explains why the user has no store to work in. */
export function WorkplaceGate({ children }) {
  const query = useOperatedStoresQuery();
  const selectedStoreId = useOperatorSelectionStore((state) => state.storeId);
  if (!query.data) {
    return renderPlaceholder(query);
  }

  const storeIds = query.data.map(({ store }) => store.id);
  const storeId = selectedStoreId ?? storeIds[0];
  if (storeIds.includes(storeId)) {
    return (
      <WorkplaceProvider key={storeId} storeId={storeId}>
        {children}
      </WorkplaceProvider>
    );
  }
  // A store that was just created or joined is in the list once it has been refetched.
  return query.isFetching ? (
    renderPlaceholder(query)
  ) : (
    <GateScreen>
      <EmptyState
        icon="store-off-outline"
        title="คุณไม่ได้อยู่ในทีมงานแล้ว"
        message="ร้านอาจปิดไปแล้ว หรือคุณถูกนำออก"
      />
    </GateScreen>
  );
}
