import { StyleSheet } from 'react-native';

import { GradientCard, Pill, Row, Stack, Text } from '../../../components/ui';
import { formatFullDate, formatMinutes, formatTime } from '../../../lib/dates';
import { useCountdown } from '../../../lib/useCountdown';
import { colors, spacing } from '../../../theme';
import { STATUS_PILLS, getStatusGradient } from '../statuses';

function Figure({ caption, value, variant = 'display' }) {
  return (
    <Stack accessible>
      <Text color="onPrimaryMuted" align="center">
        {caption}
      </Text>
      <Text variant={variant} color="onPrimary" align="center" maxFontSizeMultiplier={1.4}>
        {value}
      </Text>
    </Stack>
  );
}

function Detail({ value, caption }) {
  return (
    <Stack accessible grow>
      <Text variant="title" color="onPrimary" align="center">
        {value}
      </Text>
      <Text variant="caption" color="onPrimaryMuted" align="center">
        {caption}
      </Text>
    </Stack>
  );
}

function QueueFigures({ booking: { queueNo, queue, staffName } }) {
  return (
    <>
      <Figure caption="หมายเลขคิวของคุณ" value={queueNo} variant="numeral" />
      <Row align="flex-start" style={styles.details}>
        {queue ? (
          <>
            {queue.position === 0 ? (
              <Detail value="คิวถัดไป" caption="เตรียมตัวได้เลย" />
            ) : (
              <Detail value={`${queue.position} คิว`} caption="ก่อนถึงคุณ" />
            )}
            <Detail
              value={
                queue.estimatedWaitMinutes === 0
                  ? 'อีกสักครู่'
                  : formatMinutes(queue.estimatedWaitMinutes)
              }
              caption="เวลารอโดยประมาณ"
            />
          </>
        ) : (
          <Detail value="เชิญเข้ารับบริการ" caption={`กับ${staffName}`} />
        )}
      </Row>
    </>
  );
}

function HoldCountdown({ booking }) {
  return <Figure caption="เราเก็บเวลานี้ไว้ให้อีก" value={useCountdown(booking.holdExpiresAt)} />;
}

function StartTime({ booking: { start } }) {
  return <Figure caption={formatFullDate(start)} value={`${formatTime(start)} น.`} />;
}

const FIGURES_BY_STATUS = {
  pending_deposit: HoldCountdown,
  waiting: QueueFigures,
  called: QueueFigures,
};

export function BookingTicket({ booking }) {
  const Figures = FIGURES_BY_STATUS[booking.status] ?? StartTime;
  return (
    <GradientCard colors={getStatusGradient(booking.status)}>
      <Stack gap="md">
        <Row role="status" accessible aria-live="polite" justify="center">
          <Pill {...STATUS_PILLS[booking.status]} />
        </Row>
        <Figures booking={booking} />
      </Stack>
    </GradientCard>
  );
}

const styles = StyleSheet.create({
  details: { paddingTop: spacing.md, borderTopWidth: 1, borderTopColor: colors.highlight },
});
