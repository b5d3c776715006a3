import { useNavigation } from '@react-navigation/native';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { Text, Touchable } from '../../../../components/ui';
import { formatTime, formatTimeRange } from '../../../../lib/dates';
import { formatCustomerName, joinParts } from '../../../../lib/text';
import { colors, radii, spacing, tones, typography } from '../../../../theme';
import { OPERATOR_STATUS_PILLS } from '../entryText';

// The pill's own tint is too close to the grid's background for a large area.
const CONFIRMED_TONE = { color: 'heading', background: 'primaryTint' };

/** Shows as many lines about `entry` as fit in `height`. */
export function EntryBlock({ entry, height }) {
  const navigation = useNavigation();
  const { fontScale } = useWindowDimensions();
  const { serviceName, staffName, start, end } = entry;
  const customerName = formatCustomerName(entry.customerName);
  const status = OPERATOR_STATUS_PILLS[entry.status];
  const isConfirmed = entry.status === 'confirmed';
  const { color, background } = isConfirmed ? CONFIRMED_TONE : tones[status.tone];
  const details = isConfirmed
    ? [serviceName, `${formatTime(start)} น.`]
    : [status.label, serviceName];
  const lineCount = Math.max(1, Math.floor(height / (typography.caption.lineHeight * fontScale)));
  return (
    <Touchable
      aria-label={joinParts(
        formatTimeRange(start, end),
        customerName,
        serviceName,
        staffName,
        status.label,
      )}
      style={[styles.block, { backgroundColor: colors[background] }]}
      onPress={() => navigation.navigate('OperatorBooking', { bookingId: entry.id })}
    >
      {[customerName, ...details].slice(0, lineCount).map((line, index) => (
        <Text
          key={index}
          variant={index === 0 ? 'label' : 'caption'}
          color={color}
          numberOfLines={1}
        >
          {line}
        </Text>
      ))}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  block: {
    flex: 1,
    paddingLeft: spacing.sm,
    paddingRight: spacing.xs,
    paddingTop: spacing.xs / 2,
    borderRadius: radii.sm,
  },
});
