import { Pressable, StyleSheet, View } from 'react-native';

import { AbsenceBlock } from './AbsenceBlock';
import { EntryBlock } from './EntryBlock';
import { colors, spacing } from '../../../../theme';
import { assignLanes, listAbsences, toInterval } from '../timeline';

export function StaffColumn({ schedule, staffId, layout, onFreeTimePress }) {
  const { columnWidth, height, getBounds } = layout;
  const entries = schedule.entries.filter((entry) => entry.staffId === staffId);
  return (
    <View style={{ width: columnWidth, height }}>
      {/* A shortcut for the header's add button, so screen readers skip it. */}
      <Pressable
        accessible={false}
        tabIndex={-1}
        style={styles.freeTime}
        onPress={onFreeTimePress}
      />
      {listAbsences(schedule, staffId).map((absence, index) => (
        <View key={index} style={[styles.cell, getBounds(absence), { width: columnWidth }]}>
          <AbsenceBlock title={absence.title} detail={absence.detail} />
        </View>
      ))}
      {assignLanes(entries).map(({ entry, laneIndex, laneCount }) => {
        const bounds = getBounds(toInterval(entry));
        const width = columnWidth / laneCount;
        return (
          <View key={entry.id} style={[styles.cell, bounds, { width, left: laneIndex * width }]}>
            <EntryBlock entry={entry} height={bounds.height} />
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  freeTime: { flex: 1, borderLeftWidth: 1, borderLeftColor: colors.outline },
  cell: { position: 'absolute', padding: spacing.xs / 2 },
});
