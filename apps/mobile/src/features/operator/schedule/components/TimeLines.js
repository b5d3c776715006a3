import { StyleSheet, View } from 'react-native';

import { Row, Stack, Text } from '../../../../components/ui';
import { formatTime } from '../../../../lib/dates';
import { useCurrentTime } from '../../../../lib/useCurrentTime';
import { colors, radii, sizes, spacing } from '../../../../theme';
import { listHours } from '../timeline';

function TimeLine({ time, layout, isCurrent }) {
  return (
    <Row aria-hidden={!isCurrent} gap="none" style={[styles.row, { top: layout.getOffset(time) }]}>
      <Stack align="center" style={{ width: layout.axisWidth }}>
        <View style={isCurrent && styles.currentLabel}>
          <Text
            aria-label={isCurrent ? `ขณะนี้ ${formatTime(time)} น.` : undefined}
            variant={isCurrent ? 'tab' : 'caption'}
            color={isCurrent ? 'onPrimary' : 'secondaryText'}
          >
            {formatTime(time)}
          </Text>
        </View>
      </Stack>
      <View style={[styles.line, isCurrent && styles.currentLine]} />
    </Row>
  );
}

export function HourLines({ layout }) {
  return listHours(layout.day).map((time) => <TimeLine key={time} time={time} layout={layout} />);
}

export function CurrentTimeLine({ layout }) {
  const time = useCurrentTime(30_000);
  const isVisible = layout.day.start <= time && time <= layout.day.end;
  return isVisible && <TimeLine isCurrent time={time} layout={layout} />;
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
  currentLine: { height: 2, marginLeft: -spacing.sm, backgroundColor: colors.error },
  currentLabel: {
    paddingHorizontal: spacing.xs + 2,
    borderRadius: radii.pill,
    backgroundColor: colors.error,
  },
});
