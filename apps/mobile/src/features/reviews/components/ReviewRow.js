import { StyleSheet } from 'react-native';

import { Stars } from './Stars';
import { Avatar, Notice, Row, Stack, Text } from '../../../components/ui';
import { formatRelativeDate } from '../../../lib/dates';
import { formatCustomerName, joinParts } from '../../../lib/text';
import { spacing } from '../../../theme';

/** `children` go under the review and its reply. */
export function ReviewRow({ review, children }) {
  return (
    <Stack gap="sm" style={styles.review}>
      <Row gap="md">
        <Avatar name={review.authorName} icon={review.authorName ? undefined : 'account-outline'} />
        <Stack grow>
          <Row justify="space-between">
            <Text variant="strong" numberOfLines={1}>
              {formatCustomerName(review.authorName)}
            </Text>
            <Stars value={review.stars} />
          </Row>
          <Text variant="caption">
            {joinParts(formatRelativeDate(review.createdAt), review.serviceName)}
          </Text>
        </Stack>
      </Row>
      {review.text !== '' && <Text>{review.text}</Text>}
      {review.reply && (
        <Notice tone="neutral" icon="storefront-outline" title="ร้านตอบกลับ">
          {review.reply}
        </Notice>
      )}
      {children}
    </Stack>
  );
}

const styles = StyleSheet.create({
  review: { paddingVertical: spacing.md },
});
