import { StyleSheet } from 'react-native';

import { ChangePill } from './ChangePill';
import { SalesCard } from './SalesCard';
import { Card, Pill, Row, Text } from '../../../../components/ui';
import { formatNumber } from '../../../../lib/numbers';
import { formatPercentage } from '../percentages';

function CountCard({ label, count, children }) {
  return (
    <Card accessible role="summary" gap="none" style={styles.countCard}>
      <Text variant="caption">{label}</Text>
      <Row wrap gap="none" justify="space-between">
        <Text variant="title">{formatNumber(count)}</Text>
        {children}
      </Row>
    </Card>
  );
}

export function OverviewCards({ overview, today }) {
  const { completedCount, noShowCount, bookingCount } = overview.totals;
  return (
    <>
      <SalesCard overview={overview} today={today} />
      <Row gap="md" align="stretch">
        <CountCard label="นัดที่เสร็จสิ้น" count={completedCount}>
          <ChangePill
            value={completedCount}
            previousValue={overview.previousTotals.completedCount}
            formatChange={formatNumber}
          />
        </CountCard>
        <CountCard label="ไม่มาตามนัด" count={noShowCount}>
          {noShowCount > 0 && (
            <Pill tone="neutral" label={formatPercentage(noShowCount, bookingCount)} />
          )}
        </CountCard>
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  countCard: { flex: 1 },
});
