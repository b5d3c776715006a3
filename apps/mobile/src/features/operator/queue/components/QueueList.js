import { useState } from 'react';
import { SectionList, StyleSheet, View } from 'react-native';

import { QueueCard } from './QueueCard';
import { QueueCounters } from './QueueCounters';
import {
  Notice,
  RefetchErrorNotice,
  SectionHeader,
  Stack,
  useScrollProps,
} from '../../../../components/ui';
import { spacing } from '../../../../theme';
import { groupEntries } from '../groups';

function renderSectionHeader({ section: { title } }) {
  return title ? (
    <View style={styles.item}>
      <SectionHeader title={title} />
    </View>
  ) : null;
}

/**
 * `emptyState` is shown when no entry of today is open.
 * `onOpen` receives the value of a `BookingOverlay`.
 */
export function QueueList({ query, emptyState, onOpen }) {
  const { businessDate, entries, overdueEntries } = query.data;
  const [isOverdueExpanded, setIsOverdueExpanded] = useState(false);
  const groups = groupEntries(entries);
  const openEntries = [...groups.called, ...groups.waiting, ...groups.notArrived];
  const visibleOverdueEntries = isOverdueExpanded ? overdueEntries : [];
  const sections = [
    { key: 'overdue', title: null, data: visibleOverdueEntries },
    { key: 'open', title: visibleOverdueEntries.length > 0 ? 'วันนี้' : null, data: openEntries },
    { key: 'finished', title: 'จบแล้ววันนี้', data: [...groups.completed, ...groups.noShow].reverse() },
  ];

  const header = (
    <Stack gap="md">
      <RefetchErrorNotice query={query} />
      {entries.length > 0 && <QueueCounters groups={groups} />}
      {openEntries.length === 0 && emptyState}
      {overdueEntries.length > 0 && (
        <Notice
          tone="warning"
          icon="history"
          title={`มี ${overdueEntries.length} คิวค้างจากวันก่อน`}
          action={{
            label: isOverdueExpanded ? 'ซ่อนคิวค้าง' : 'ดูคิวค้าง',
            trailingIcon: isOverdueExpanded ? 'chevron-up' : 'chevron-down',
            onPress: () => setIsOverdueExpanded(!isOverdueExpanded),
          }}
        />
      )}
    </Stack>
  );

  return (
    <SectionList
      {...useScrollProps(query.refetch)}
      sections={sections.filter(({ data }) => data.length > 0)}
      stickySectionHeadersEnabled={false}
      ListHeaderComponent={header}
      renderSectionHeader={renderSectionHeader}
      renderItem={({ item: entry }) => (
        <View style={styles.item}>
          <QueueCard
            entry={entry}
            hasEntryAhead={
              groups.waiting.find(({ staffId }) => staffId === entry.staffId) !== entry
            }
            isOverdue={entry.businessDate < businessDate}
            onOpen={(name) => onOpen({ name, entry })}
          />
        </View>
      )}
    />
  );
}

const styles = StyleSheet.create({
  item: { marginTop: spacing.md },
});
