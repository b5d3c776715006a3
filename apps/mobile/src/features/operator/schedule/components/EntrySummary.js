import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { Avatar, Pill, Row, Stack, Text, Touchable } from '../../../../components/ui';
import { formatDateTime, formatTime } from '../../../../lib/dates';
import { formatCustomerName, joinParts } from '../../../../lib/text';
import { useCurrentTime } from '../../../../lib/useCurrentTime';
import { colors, radii, sizes, tones } from '../../../../theme';
import { getEntryPill } from '../entryText';

const NUMBER_TONES_BY_STATUS = { waiting: tones.warning, called: tones.solid };

function QueueNumber({ entry: { queueNo, status } }) {
  if (queueNo === null) {
    return <Avatar isSquare icon="account-clock-outline" tone="neutral" size={sizes.touchTarget} />;
  }
  const { color, background } = NUMBER_TONES_BY_STATUS[status] ?? tones.neutral;
  return (
    <Stack
      align="center"
      justify="center"
      style={[styles.number, { backgroundColor: colors[background] }]}
    >
      <Text aria-label={`คิวที่ ${queueNo}`} variant="title" color={color} allowFontScaling={false}>
        {queueNo}
      </Text>
    </Stack>
  );
}

/** The queue number, customer and status of `entry`, above a line of `detail`. */
export function EntrySummary({ entry, detail }) {
  const currentTime = useCurrentTime(30_000);
  return (
    <Row gap="md" align="flex-start">
      <QueueNumber entry={entry} />
      <Stack grow>
        <Row align="flex-start">
          <Text grow variant="strong" numberOfLines={2}>
            {formatCustomerName(entry.customerName)}
          </Text>
          <Row style={styles.status}>
            <Pill {...getEntryPill(entry, currentTime)} />
          </Row>
        </Row>
        <Text variant="caption">{detail}</Text>
      </Stack>
    </Row>
  );
}

/** An `EntrySummary` that opens the booking. `hasDate` is for a list that spans several days. */
export function EntryLink({ entry, hasDate }) {
  const navigation = useNavigation();
  const start = hasDate ? formatDateTime(entry.start) : formatTime(entry.start);
  return (
    <Touchable onPress={() => navigation.navigate('OperatorBooking', { bookingId: entry.id })}>
      <EntrySummary entry={entry} detail={joinParts(start, entry.serviceName, entry.staffName)} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  number: { width: sizes.touchTarget, height: sizes.touchTarget, borderRadius: radii.md },
  status: { maxWidth: '60%' },
});
