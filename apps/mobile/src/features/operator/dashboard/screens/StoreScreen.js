import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { invalidatePaths } from '../../../../api/queries';
import { useOverviewQuery } from '../../../../api/reports';
import {
  IconButton,
  QuerySection,
  Screen,
  ScrollBody,
  Skeleton,
  TabHeader,
  Text,
  TextLink,
} from '../../../../components/ui';
import { OverviewCards } from '../../reports/components/OverviewCards';
import { ReportFilterSheet } from '../../reports/components/ReportFilterSheet';
import { useReportFilter } from '../../reports/useReportFilter';
import { SetupChecklist } from '../../setup/components/SetupChecklist';
import { useWorkplace } from '../../workplace/useWorkplace';
import { Shortcuts } from '../components/Shortcuts';
import { StoreMenu } from '../components/StoreMenu';

function SalesOverview({ storeId, filter }) {
  const query = useOverviewQuery(storeId, filter.params);
  if (query.isLoading) {
    // About as tall as the cards, so that the shortcuts below them don't move under a finger.
    return <Skeleton cardCount={3} />;
  }
  return (
    <QuerySection query={query}>
      {(overview) => <OverviewCards overview={overview} today={filter.today} />}
    </QuerySection>
  );
}

export function StoreScreen() {
  const navigation = useNavigation();
  const { storeId, store, staff, isOwner } = useWorkplace();
  const filter = useReportFilter();
  const [isFilterOpen, setIsFilterOpen] = useState(false);
  // Staff are never deleted, so a store without any has never had a booking.
  const hasOverview = isOwner && staff.length > 0;

  const scanButton = (
    <IconButton
      tone="primary"
      icon="qrcode-scan"
      label="สแกนคูปอง"
      onPress={() => navigation.navigate('VoucherScan')}
    />
  );
  const header = (
    <TabHeader title={store.name} actions={scanButton}>
      {hasOverview ? (
        <TextLink
          label={filter.label}
          trailingIcon="chevron-down"
          onPress={() => setIsFilterOpen(true)}
        />
      ) : (
        <Text variant="caption">โหมดร้าน</Text>
      )}
    </TabHeader>
  );
  return (
    <Screen header={header}>
      <ScrollBody onRefresh={() => invalidatePaths([`/stores/${storeId}`])}>
        <SetupChecklist />
        {hasOverview && <SalesOverview storeId={storeId} filter={filter} />}
        <Shortcuts reportParams={{ period: filter.period, ...filter.params }} />
        <StoreMenu />
      </ScrollBody>
      {isFilterOpen && <ReportFilterSheet filter={filter} onClose={() => setIsFilterOpen(false)} />}
    </Screen>
  );
}
