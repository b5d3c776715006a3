import { useNavigation } from '@react-navigation/native';

import { HoldCountdownPill } from './HoldCountdownPill';
import { Card, Icon, Pill, Row, Stack, Text } from '../../../../components/ui';
import { formatDateTime } from '../../../../lib/dates';
import { formatSatang } from '../../../../lib/money';
import { formatCustomerName, joinParts } from '../../../../lib/text';
import { SlipThumbnail } from '../../../wallet/components/SlipThumbnail';
import { TOPUP_STATUSES } from '../../../wallet/entries';

export function SlipCard({ topup }) {
  const navigation = useNavigation();
  const { label, tone } = TOPUP_STATUSES[topup.status];
  return (
    <Card gap="md" onPress={() => navigation.navigate('SlipReview', { topupId: `${topup.id}` })}>
      {topup.holdExpiresAt && <HoldCountdownPill holdExpiresAt={topup.holdExpiresAt} />}
      <Row gap="md">
        <SlipThumbnail url={topup.slip?.thumbnailUrl} />
        <Stack grow>
          <Row wrap gap="xs" justify="space-between">
            <Text variant="section">{formatSatang(topup.transferredSatang)}</Text>
            {topup.status !== 'pending' && <Pill label={label} tone={tone} />}
          </Row>
          <Text numberOfLines={1}>{formatCustomerName(topup.customerName)}</Text>
          <Text variant="caption">{joinParts(formatDateTime(topup.at), topup.rejectReason)}</Text>
        </Stack>
        {topup.status === 'pending' && <Icon name="chevron-right" color="secondaryText" />}
      </Row>
    </Card>
  );
}
