import { millisecondsInHour } from 'date-fns/constants';
import { useRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedScrollHandler,
  useAnimatedStyle,
  useSharedValue,
} from 'react-native-reanimated';

import { StaffColumn } from './StaffColumn';
import { CurrentTimeLine, HourLines } from './TimeLines';
import { Avatar, Row, Stack, Text, useScrollProps } from '../../../../components/ui';
import { useCurrentTime } from '../../../../lib/useCurrentTime';
import { colors, sizes, spacing } from '../../../../theme';
import { useGridLayout } from '../useGridLayout';

const VISIBLE_PAST_MS = 1.5 * millisecondsInHour;

/** Stays above the columns, and follows their `scrollOffset`. */
function StaffHeader({ staffList, layout, scrollOffset }) {
  const scrollStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: -scrollOffset.get() }],
  }));
  return (
    <View style={styles.header}>
      <View style={[styles.headerViewport, { marginLeft: layout.axisWidth }]}>
        <Animated.View style={scrollStyle}>
          <Row gap="none">
            {staffList.map(({ id, name, isWorking }) => (
              <Stack key={id} align="center" padding="xs" style={{ width: layout.columnWidth }}>
                <Avatar
                  name={name}
                  tone={isWorking ? 'primary' : 'neutral'}
                  size={sizes.iconLarge}
                />
                <Text variant="label" numberOfLines={1}>
                  {name}
                </Text>
              </Stack>
            ))}
          </Row>
        </Animated.View>
      </View>
    </View>
  );
}

/** One day, with a column for each staff member. `onFreeTimePress` receives the staff id. */
export function ScheduleGrid({ schedule, onRefresh, onFreeTimePress }) {
  const layout = useGridLayout(schedule);
  const currentTime = useCurrentTime(30_000);
  const isInProgress = layout.day.start <= currentTime && currentTime <= layout.day.end;
  const { refreshControl } = useScrollProps(onRefresh);
  const scrollRef = useRef(null);
  const hasScrolledRef = useRef(false);
  const scrollOffset = useSharedValue(0);
  const handleColumnsScroll = useAnimatedScrollHandler((event) =>
    scrollOffset.set(event.contentOffset.x),
  );

  function scrollToCurrentTime() {
    if (!hasScrolledRef.current && isInProgress) {
      const offset = layout.getOffset(currentTime - VISIBLE_PAST_MS);
      scrollRef.current?.scrollTo({ y: Math.max(0, offset), animated: false });
    }
    hasScrolledRef.current = true;
  }

  return (
    <>
      <StaffHeader staffList={schedule.staff} layout={layout} scrollOffset={scrollOffset} />
      <ScrollView
        ref={scrollRef}
        refreshControl={refreshControl}
        contentContainerStyle={styles.content}
        onContentSizeChange={scrollToCurrentTime}
      >
        <View>
          <HourLines layout={layout} currentTime={isInProgress ? currentTime : null} />
          {/* Drawn before the columns, so that it doesn't strike through an entry's text. */}
          {isInProgress && <CurrentTimeLine layout={layout} time={currentTime} />}
          <Animated.ScrollView
            horizontal
            showsHorizontalScrollIndicator={false}
            scrollEventThrottle={16}
            style={{ marginLeft: layout.axisWidth }}
            contentContainerStyle={styles.columns}
            onScroll={handleColumnsScroll}
          >
            {schedule.staff.map(({ id }) => (
              <StaffColumn
                key={id}
                schedule={schedule}
                staffId={id}
                layout={layout}
                onFreeTimePress={() => onFreeTimePress(id)}
              />
            ))}
          </Animated.ScrollView>
        </View>
      </ScrollView>
    </>
  );
}

const styles = StyleSheet.create({
  header: { borderBottomWidth: 1, borderBottomColor: colors.outline },
  headerViewport: { overflow: 'hidden' },
  content: { paddingTop: spacing.lg, paddingBottom: spacing.xxl },
  columns: { paddingRight: spacing.sm },
});
