import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { ServiceList } from './ServiceList';
import { COVER_HEIGHT, ShopCover } from './ShopCover';
import { ShopDetails } from './ShopDetails';
import { HEADER_HEIGHT, ShopHeader } from './ShopHeader';
import { ShopSummary } from './ShopSummary';
import { ShopTabs } from './ShopTabs';
import { StaffPortfolios } from './StaffPortfolios';
import { RefetchErrorNotice, ScrollBody, Stack } from '../../../components/ui';
import { colors, radii } from '../../../theme';
import { ShopReviews } from '../../reviews/components/ShopReviews';

const TABS = [
  { label: 'บริการ', Content: ServiceList },
  { label: 'ผลงาน', Content: StaffPortfolios },
  { label: 'รีวิว', Content: ShopReviews },
  { label: 'ข้อมูลร้าน', Content: ShopDetails },
];

// The scroll offset at which the panel reaches the header.
const OPAQUE_HEADER_OFFSET = COVER_HEIGHT - radii.xl - HEADER_HEIGHT;

export function ShopBody({ query, branch, onBranchChange }) {
  const shop = query.data;
  const [tab, setTab] = useState(TABS[0]);
  const [isHeaderOpaque, setIsHeaderOpaque] = useState(false);
  const handleScroll = ({ nativeEvent }) =>
    setIsHeaderOpaque(nativeEvent.contentOffset.y > OPAQUE_HEADER_OFFSET);
  return (
    <Stack grow style={styles.body}>
      <ShopHeader shop={shop} branch={branch} isOpaque={isHeaderOpaque} />
      <ScrollBody
        contentContainerStyle={null}
        scrollEventThrottle={16}
        onScroll={handleScroll}
        onRefresh={query.refetch}
      >
        <Stack>
          <ShopCover store={shop.store} />
          <Stack gap="md" padding="lg" style={styles.panel}>
            <RefetchErrorNotice query={query} />
            <ShopSummary shop={shop} branch={branch} onBranchChange={onBranchChange} />
            <Stack>
              <ShopTabs tabs={TABS} value={tab} onChange={setTab} />
              <tab.Content shop={shop} branch={branch} />
            </Stack>
          </Stack>
        </Stack>
      </ScrollBody>
    </Stack>
  );
}

const styles = StyleSheet.create({
  body: { backgroundColor: colors.surface },
  panel: { marginTop: -radii.xl, borderRadius: radii.xl, backgroundColor: colors.surface },
});
