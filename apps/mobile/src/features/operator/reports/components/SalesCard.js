import { useState } from 'react';

import { ChangePill } from './ChangePill';
import { SalesChart } from './SalesChart';
import { Card, Row, Sheet, Stack, SummaryRow, Text, TextLink } from '../../../../components/ui';
import { formatSatang } from '../../../../lib/money';
import { formatSalesChange } from '../percentages';
import { buildSalesSeries } from '../salesSeries';

export function SalesCard({ overview, today }) {
  const [isTableOpen, setIsTableOpen] = useState(false);
  const series = buildSalesSeries(overview);
  const formattedSales = formatSatang(overview.totals.salesSatang);
  const previousSatang = overview.previousTotals.salesSatang;
  return (
    <Card>
      <Row wrap justify="space-between">
        <Stack accessible role="summary" aria-label={`ยอดขาย ${formattedSales}`}>
          <Text variant="caption">ยอดขาย</Text>
          <Text variant="title">{formattedSales}</Text>
        </Stack>
        <ChangePill
          value={overview.totals.salesSatang}
          previousValue={previousSatang}
          formatChange={(changeSatang) => formatSalesChange(changeSatang, previousSatang)}
        />
      </Row>
      <SalesChart series={series} today={today} />
      <Row wrap justify="space-between">
        <Text variant="caption">ช่วงก่อนหน้า {formatSatang(previousSatang)}</Text>
        <TextLink icon="table" label="ดูตาราง" onPress={() => setIsTableOpen(true)} />
      </Row>
      {isTableOpen && (
        <Sheet title={series.title} onClose={() => setIsTableOpen(false)}>
          {series.bars.map(({ label, salesSatang }) => (
            <SummaryRow key={label} label={label} value={formatSatang(salesSatang)} />
          ))}
        </Sheet>
      )}
    </Card>
  );
}
