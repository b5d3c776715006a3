import { StyleSheet, View } from 'react-native';

import { Row, Stack, Text } from '../../../../components/ui';
import { formatTime } from '../../../../lib/dates';
import { colors, radii, sizes, spacing, typography } from '../../../../theme';
import { listHours } from '../timeline';

/** A line across the grid at `time`. `children` label it on the axis. */
function TimeLine({ time, layout, lineStyle, children, ...props }) {
  return (
    <Row gap="none" style={[styles.row, { top: layout.getOffset(time) }]} {...props}>
      <Stack align="center" style={{ width: layout.axisWidth }}>
        {children}
      </Stack>
      <View style={[styles.line, lineStyle]} />
    </Row>
  );
}

/** `currentTime` is null outside the displayed hours. An hour under its label gets none. */
export function HourLines({ layout, currentTime }) {
  const isLabelCovered = (time) =>
    currentTime !== null &&
    Math.abs(layout.getOffset(time) - layout.getOffset(currentTime)) < typography.tab.lineHeight;
  return listHours(layout.day).map((time) => (
    <TimeLine key={time} aria-hidden time={time} layout={layout}>
      {!isLabelCovered(time) && <Text variant="caption">{formatTime(time)}</Text>}
    </TimeLine>
  ));
}

export function CurrentTimeLine({ layout, time }) {
  return (
    <TimeLine time={time} layout={layout} lineStyle={styles.currentLine}>
      <View style={styles.currentLabel}>
        <Text aria-label={`ขณะนี้ ${formatTime(time)} น.`} variant="tab" color="onPrimary">
          {formatTime(time)}
        </Text>
      </View>
    </TimeLine>
  );
}

const styles = StyleSheet.create({
  row: {
    position: 'absolute',
    left: 0,
    right: 0,
    height: sizes.touchTarget,
    marginTop: -sizes.touchTarget / 2,
    pointerEvents: 'none',
  },
  line: { flex: 1, height: 1, backgroundColor: colors.outline },
  currentLine: { marginLeft: -spacing.sm, opacity: 0.6, backgroundColor: colors.error },
  currentLabel: {
    paddingHorizontal: spacing.xs,
    borderRadius: radii.sm,
    backgroundColor: colors.error,
  },
});
