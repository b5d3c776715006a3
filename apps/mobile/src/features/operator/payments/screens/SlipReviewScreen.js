import { StyleSheet } from 'react-native';

import { useTopupQuery, useTopupsQuery } from '../../../../api/topups';
import {
  Card,
  EmptyState,
  Footer,
  QueryScreen,
  RefetchErrorNotice,
  Row,
  Stack,
  Text,
} from '../../../../components/ui';
import { formatDateTime } from '../../../../lib/dates';
import { formatSatang } from '../../../../lib/money';
import { formatCustomerName, joinParts } from '../../../../lib/text';
import { spacing } from '../../../../theme';
import { useWorkplace } from '../../workplace/useWorkplace';
import { HoldCountdownPill } from '../components/HoldCountdownPill';
import { SlipDecision } from '../components/SlipDecision';
import { SlipPreview } from '../components/SlipPreview';

function SlipDetails({ storeId, topup }) {
  const { data: pendingTopups } = useTopupsQuery(storeId, { isPending: true });
  const holdExpiresAt = pendingTopups?.find(({ id }) => id === topup.id)?.holdExpiresAt;
  const customerName = formatCustomerName(topup.customerName);
  const amount = formatSatang(topup.transferredSatang);
  return (
    <>
      <Card>
        <Row gap="md">
          <Stack grow>
            <Text variant="strong" numberOfLines={2}>
              {customerName}
            </Text>
            <Text variant="caption">{formatDateTime(topup.at)}</Text>
          </Stack>
          <Stack accessible align="flex-end">
            <Text variant="caption">ยอดที่แจ้งโอน</Text>
            <Text variant="title">{amount}</Text>
          </Stack>
        </Row>
        {holdExpiresAt && <HoldCountdownPill holdExpiresAt={holdExpiresAt} />}
      </Card>
      {topup.slip ? (
        <SlipPreview url={topup.slip.url} title={joinParts(amount, customerName)} />
      ) : (
        <EmptyState icon="image-off-outline" title="ไม่มีรูปสลิปแล้ว" message="รูปถูกลบไปพร้อมบัญชีของลูกค้า" />
      )}
    </>
  );
}

export function SlipReviewScreen({ route }) {
  const { storeId } = useWorkplace();
  const query = useTopupQuery(storeId, route.params.topupId);
  return (
    <QueryScreen query={query} title="ตรวจสลิป">
      {(topup) => (
        <>
          <Stack grow gap="md" style={styles.body}>
            <RefetchErrorNotice query={query} />
            <SlipDetails storeId={storeId} topup={topup} />
          </Stack>
          <Footer>
            <SlipDecision topup={topup} />
          </Footer>
        </>
      )}
    </QueryScreen>
  );
}

const styles = StyleSheet.create({
  // The body does not scroll, because dragging pans the zoomed slip.
  body: { paddingHorizontal: spacing.lg, paddingTop: spacing.xs, paddingBottom: spacing.md },
});
