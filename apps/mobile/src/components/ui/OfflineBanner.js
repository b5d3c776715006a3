import { StyleSheet } from 'react-native';

import { Icon } from './Icon';
import { Row } from './Stack';
import { Text } from './Text';
import { formatDateTime } from '../../lib/dates';
import { joinParts } from '../../lib/text';
import { useIsOnline } from '../../lib/useIsOnline';
import { colors, sizes, spacing } from '../../theme';

/** `updatedAt` is the timestamp of the data on screen. */
export function OfflineBanner({ updatedAt }) {
  if (useIsOnline()) {
    return null;
  }
  return (
    <Row role="alert" style={styles.banner}>
      <Icon name="wifi-off" color="onPrimary" size={sizes.iconSmall} />
      <Text variant="caption" color="onPrimary">
        {joinParts('ไม่มีอินเทอร์เน็ต', updatedAt && `ข้อมูลล่าสุด ${formatDateTime(updatedAt)}`)}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    backgroundColor: colors.text,
  },
});
