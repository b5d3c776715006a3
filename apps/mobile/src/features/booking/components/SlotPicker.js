import { addMinutes } from 'date-fns/addMinutes';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { invalidateAvailability, useDaysQuery, useSlotsQuery } from '../../../api/availability';
import {
  Button,
  EmptyState,
  ErrorNotice,
  Footer,
  Notice,
  QuerySection,
  Row,
  ScrollBody,
  Stack,
  Text,
} from '../../../components/ui';
import { formatPattern, formatTimeRange } from '../../../lib/dates';
import { getErrorMessage } from '../../../lib/errors';
import { useSlotsSubscription } from '../../../realtime/useSlotsSubscription';
import { isSlotError } from '../statuses';
import { DayStrip } from './DayStrip';
import { TimeGrid, TimeGridSkeleton } from './TimeGrid';

function SlotErrorNotice({ error }) {
  if (!isSlotError(error)) {
    return <ErrorNotice error={error} />;
  }
  return (
    <Notice tone="error" title={getErrorMessage(error)}>
      อัปเดตเวลาว่างแล้ว กรุณาเลือกเวลาใหม่
    </Notice>
  );
}

function findDay(days = [], date) {
  return (
    days.find((day) => day.date === date) ?? days.find((day) => day.status === 'free') ?? days[0]
  );
}

/**
 * The body and footer of a screen that chooses a time: the 30-day strip and the live grid.
 * `source` is a `SlotSource`. `children` go above the strip. `error` is why a submission failed.
 */
export function SlotPicker({
  source,
  initialDate,
  durationMin,
  footerTitle,
  submitLabel,
  isSubmitting,
  error,
  renderFullDay,
  onSubmit,
  children,
}) {
  const [choice, setChoice] = useState({ date: initialDate, start: null });
  const daysQuery = useDaysQuery(source);
  const day = findDay(daysQuery.data, choice.date);
  const slotsQuery = useSlotsQuery(source, day?.date);
  useSlotsSubscription(source.branchId);

  const chosenStart = choice.staffId === source.staffId ? choice.start : null;
  // Someone else can take the chosen time while the grid is open.
  const start = slotsQuery.data?.starts.includes(chosenStart) ? chosenStart : null;
  const slotTakenError = chosenStart && !start ? { code: 'slot_taken' } : null;
  const isErrorStale = start !== null && isSlotError(error);

  function renderSlots({ starts }) {
    if (starts.length > 0) {
      return (
        <TimeGrid
          date={day.date}
          starts={starts}
          value={start}
          onChange={(newStart) =>
            setChoice({ date: day.date, start: newStart, staffId: source.staffId })
          }
        />
      );
    }
    return day.status === 'closed' ? (
      <EmptyState icon="calendar-remove-outline" title="วันที่เลือกไม่เปิดรับจอง" message="กรุณาเลือกวันอื่น" />
    ) : (
      <EmptyState icon="calendar-clock-outline" title="วันที่เลือกคิวเต็มแล้ว" message="ลองเลือกวันอื่นที่ยังว่าง">
        {renderFullDay?.(day.date)}
      </EmptyState>
    );
  }

  return (
    <>
      <ScrollBody onRefresh={() => invalidateAvailability({ branchId: source.branchId })}>
        {children}
        <QuerySection query={daysQuery} skeleton={<TimeGridSkeleton />}>
          {(days) => (
            <DayStrip
              days={days}
              value={day.date}
              onChange={(date) => setChoice({ date, start: null })}
            />
          )}
        </QuerySection>
        {day && (
          <QuerySection query={slotsQuery} skeleton={<TimeGridSkeleton />}>
            {renderSlots}
          </QuerySection>
        )}
      </ScrollBody>
      <Footer>
        {!isErrorStale && !isSubmitting && <SlotErrorNotice error={error ?? slotTakenError} />}
        <Row wrap justify="space-between">
          <Stack>
            <Text variant="section">{footerTitle}</Text>
            <Text variant="caption">
              {start
                ? `${formatPattern(start, 'd MMM')} ${formatTimeRange(start, addMinutes(start, durationMin))}`
                : 'กรุณาเลือกเวลา'}
            </Text>
          </Stack>
          <Button
            needsNetwork
            label={submitLabel}
            disabled={!start}
            isLoading={isSubmitting}
            style={styles.submitButton}
            onPress={() => onSubmit(start)}
          />
        </Row>
      </Footer>
    </>
  );
}

const styles = StyleSheet.create({
  submitButton: { minWidth: '42%' },
});
