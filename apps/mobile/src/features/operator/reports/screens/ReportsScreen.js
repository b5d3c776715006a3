import { useState } from 'react';

import { createReportExport, invalidateReports, useOverviewQuery } from '../../../../api/reports';
import { SelectBox } from '../../../../components/form';
import { useOpenFileMutation } from '../../../../components/media/useOpenFileMutation';
import { Button, Footer, QuerySection, Screen, ScrollBody } from '../../../../components/ui';
import { useWorkplace } from '../../workplace/useWorkplace';
import { BookingTotals } from '../components/BookingTotals';
import { OverviewCards } from '../components/OverviewCards';
import { ReportFilterSheet } from '../components/ReportFilterSheet';
import { SalesBreakdown } from '../components/SalesBreakdown';
import { WalletStatement } from '../components/WalletStatement';
import { useReportFilter } from '../useReportFilter';

export function ReportsScreen() {
  const { storeId } = useWorkplace();
  const filter = useReportFilter();
  const [isFilterOpen, setIsFilterOpen] = useState(false);
  const query = useOverviewQuery(storeId, filter.params);
  const exportMutation = useOpenFileMutation(() => createReportExport(storeId, filter.params));
  return (
    <Screen title="รายงาน" updatedAt={query.dataUpdatedAt}>
      <ScrollBody onRefresh={() => invalidateReports(storeId)}>
        <SelectBox label="รายงานของ" value={filter.label} onPress={() => setIsFilterOpen(true)} />
        <QuerySection query={query}>
          {(overview) => (
            <>
              <OverviewCards overview={overview} today={filter.today} />
              <SalesBreakdown storeId={storeId} params={filter.params} />
              <BookingTotals totals={overview.totals} />
              <WalletStatement storeId={storeId} params={filter.params} />
            </>
          )}
        </QuerySection>
      </ScrollBody>
      <Footer>
        <Button
          needsNetwork
          icon="file-excel-outline"
          label="ส่งออกเป็นไฟล์ Excel"
          isLoading={exportMutation.isPending}
          onPress={exportMutation.mutate}
        />
      </Footer>
      {isFilterOpen && <ReportFilterSheet filter={filter} onClose={() => setIsFilterOpen(false)} />}
    </Screen>
  );
}
