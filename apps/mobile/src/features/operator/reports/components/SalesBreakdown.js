import { useState } from 'react';

import { useSalesBreakdownQuery } from '../../../../api/reports';
import { ProgressBar } from '../../../../components/ProgressBar';
import {
  Card,
  Notice,
  QuerySection,
  Row,
  SectionHeader,
  SegmentedControl,
  Stack,
  Text,
} from '../../../../components/ui';
import { formatSatang } from '../../../../lib/money';
import { formatNumber } from '../../../../lib/numbers';
import { joinParts } from '../../../../lib/text';
import { COUNTER_METHOD_LABELS } from '../../../booking/components/ReceiptCard';
import { formatPercentage } from '../percentages';

const GROUPING_OPTIONS = [
  { value: 'byService', label: 'บริการ' },
  { value: 'byStaff', label: 'ผู้ให้บริการ' },
  { value: 'byMethod', label: 'วิธีจ่าย' },
];

const METHOD_LABELS = { wallet: 'กระเป๋าเงิน (รวมมัดจำ)', ...COUNTER_METHOD_LABELS };

function listMethodGroups(byMethod) {
  return Object.entries(METHOD_LABELS)
    .map(([method, name]) => ({ id: method, name, salesSatang: byMethod[`${method}Satang`] }))
    .sort((first, second) => second.salesSatang - first.salesSatang);
}

function GroupList({ groups }) {
  const totalSatang = groups.reduce((sum, { salesSatang }) => sum + salesSatang, 0);
  if (totalSatang === 0) {
    return <Notice>ยอดขายจะแสดงที่นี่เมื่อคิดเงินนัดในช่วงนี้แล้ว</Notice>;
  }
  return (
    <Card gap="lg">
      {groups.map(({ id, name, salesSatang, completedCount }) => (
        <Stack key={id} accessible role="summary" gap="xs">
          <Row gap="lg" align="flex-start">
            <Text grow>{name}</Text>
            <Text variant="strong">{formatSatang(salesSatang)}</Text>
          </Row>
          <ProgressBar label={name} fraction={salesSatang / totalSatang} />
          <Text variant="caption">
            {joinParts(
              `${formatPercentage(salesSatang, totalSatang)} ของยอดขาย`,
              completedCount && `${formatNumber(completedCount)} นัด`,
            )}
          </Text>
        </Stack>
      ))}
    </Card>
  );
}

export function SalesBreakdown({ storeId, params }) {
  const query = useSalesBreakdownQuery(storeId, params);
  const [grouping, setGrouping] = useState('byService');
  return (
    <>
      <SectionHeader title="ที่มาของยอดขาย" />
      <SegmentedControl options={GROUPING_OPTIONS} value={grouping} onChange={setGrouping} />
      <QuerySection query={query}>
        {(breakdown) => (
          <GroupList
            groups={
              grouping === 'byMethod' ? listMethodGroups(breakdown.byMethod) : breakdown[grouping]
            }
          />
        )}
      </QuerySection>
    </>
  );
}
