import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { StyleSheet } from 'react-native';

import { useScheduleQuery } from '../../../../api/schedule';
import {
  EmptyState,
  QueryPlaceholder,
  RefetchErrorNotice,
  Screen,
  ScrollBody,
  Stack,
  TabHeader,
  TextLink,
} from '../../../../components/ui';
import { getHour, shiftDate } from '../../../../lib/dates';
import { useSlotsSubscription } from '../../../../realtime/useSlotsSubscription';
import { spacing } from '../../../../theme';
import { useWorkplace } from '../../workplace/useWorkplace';
import { BranchTabHeader } from '../components/BranchTabHeader';
import { ConflictsNotice } from '../components/ConflictsNotice';
import { DateNavigator } from '../components/DateNavigator';
import { ScheduleGrid } from '../components/ScheduleGrid';
import { UnbookableState } from '../components/UnbookableState';

const TITLE = 'ตารางนัด';

const hasGrid = ({ staff, openIntervals, entries }) =>
  staff.length > 0 && openIntervals.length + entries.length > 0;

function GridPlaceholder({ query, onNextDayPress }) {
  if (!query.data) {
    return <QueryPlaceholder query={query} />;
  }
  if (query.data.staff.length === 0) {
    return <UnbookableState />;
  }
  return (
    <EmptyState
      icon="store-clock-outline"
      title="ร้านปิดในวันที่เลือก"
      message="ไม่มีนัด และลูกค้าจองไม่ได้"
      action={{ label: 'ดูวันถัดไป', variant: 'outline', onPress: onNextDayPress }}
    />
  );
}

/** Returns the hour in which the screen last gained focus. */
function useFocusHour() {
  const [hour, setHour] = useState(() => getHour(Date.now()));
  useFocusEffect(useCallback(() => setHour(getHour(Date.now())), []));
  return hour;
}

function BranchSchedule({ branch }) {
  const navigation = useNavigation();
  const today = branch.businessDate;
  const [otherDate, setOtherDate] = useState(null);
  const date = otherDate ?? today;
  const query = useScheduleQuery(branch.id, date);
  useSlotsSubscription(branch.id);
  const focusHour = useFocusHour();

  const selectDate = (newDate) => setOtherDate(newDate === today ? null : newDate);
  const addBooking = (params) => navigation.navigate('AddBooking', { date, ...params });
  const todayButton = date !== today && (
    <TextLink label="วันนี้" aria-label="กลับไปวันนี้" onPress={() => selectDate(today)} />
  );
  return (
    <Screen
      header={
        <BranchTabHeader
          title={TITLE}
          actions={todayButton}
          addLabel="เพิ่มนัด"
          onAddPress={addBooking}
        />
      }
      updatedAt={query.dataUpdatedAt}
    >
      <Stack gap="sm" style={styles.controls}>
        <DateNavigator value={date} onChange={selectDate} />
        <ConflictsNotice branchId={branch.id} />
        <RefetchErrorNotice query={query} />
      </Stack>
      {query.data && hasGrid(query.data) ? (
        <ScheduleGrid
          // The grid scrolls to the current time when it mounts, and the tab stays mounted all day.
          key={[branch.id, date, date === today && focusHour].join('/')}
          schedule={query.data}
          onRefresh={query.refetch}
          onFreeTimePress={(staffId) => addBooking({ staffId })}
        />
      ) : (
        <ScrollBody onRefresh={query.refetch}>
          <GridPlaceholder query={query} onNextDayPress={() => selectDate(shiftDate(date, 1))} />
        </ScrollBody>
      )}
    </Screen>
  );
}

export function ScheduleScreen() {
  const { branch } = useWorkplace();
  return branch ? (
    <BranchSchedule branch={branch} />
  ) : (
    <Screen header={<TabHeader title={TITLE} />}>
      <ScrollBody>
        <UnbookableState />
      </ScrollBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  controls: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
});
