import { useNavigation } from '@react-navigation/native';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { RatingSummary } from '../../../components/RatingSummary';
import { StoreCover } from '../../../components/StoreCover';
import { Button, HorizontalScroll, Row, Stack, Text } from '../../../components/ui';
import { formatDateTime } from '../../../lib/dates';
import { formatDistance } from '../../../lib/numbers';
import { colors, radii, sizes, spacing } from '../../../theme';
import { describeService } from '../../booking/shopSelection';

const MIN_COLUMN_WIDTH = 140;

function ShopCell({ branch }) {
  return (
    <>
      <StoreCover store={branch.store} iconSize={sizes.iconLarge} style={styles.cover} />
      <Text variant="label" color="heading" numberOfLines={3}>
        {branch.store.name}
      </Text>
      <Text variant="caption">{branch.branchName}</Text>
    </>
  );
}

function BookCell({ branch: { store, branchId, services } }) {
  const navigation = useNavigation();
  return (
    <Button
      isCompact
      needsNetwork
      label={services.length > 0 ? 'จองคิว' : 'ปิดรับจอง'}
      aria-label={`จองคิว ${store.name}`}
      disabled={services.length === 0}
      onPress={() => navigation.navigate('BookService', { storeId: store.id, branchId })}
    />
  );
}

function RatingCell({ branch }) {
  return (
    <Row>
      <RatingSummary rating={branch.rating} />
    </Row>
  );
}

function DistanceCell({ branch }) {
  return <Text variant="label">{formatDistance(branch.distanceMeters) ?? 'ไม่ทราบตำแหน่ง'}</Text>;
}

function NextFreeTimeCell({ branch: { nextFreeAt } }) {
  return (
    <Text variant="label" color={nextFreeAt ? 'success' : 'text'}>
      {nextFreeAt ? formatDateTime(nextFreeAt) : 'ไม่ว่างถึงพรุ่งนี้'}
    </Text>
  );
}

function PromotionsCell({ branch: { promotions } }) {
  if (promotions.length === 0) {
    return <Text variant="label">ไม่มี</Text>;
  }
  return promotions.map(({ id, title }) => (
    <Text key={id} variant="label" color="warning">
      {title}
    </Text>
  ));
}

function ServicesCell({ branch }) {
  return branch.services.map((service) => (
    <Stack key={service.id} style={styles.service}>
      <Text variant="label">{service.name}</Text>
      <Text variant="caption">{describeService(service)}</Text>
    </Stack>
  ));
}

const ROWS = [
  { Cell: ShopCell },
  { Cell: BookCell },
  { Cell: RatingCell, label: 'คะแนน' },
  { Cell: DistanceCell, label: 'ระยะทาง' },
  { Cell: NextFreeTimeCell, label: 'ว่างเร็วที่สุด' },
  { Cell: PromotionsCell, label: 'โปรโมชัน' },
  { Cell: ServicesCell, label: 'บริการและราคา' },
];

/** Laid out row by row, so that each attribute is aligned across the shops' columns. */
export function ComparisonTable({ branches }) {
  const { width: screenWidth, fontScale } = useWindowDimensions();
  const fittedWidth = (screenWidth - 2 * spacing.lg + spacing.sm) / branches.length - spacing.sm;
  const width = Math.max(fittedWidth, MIN_COLUMN_WIDTH * fontScale);
  return (
    <>
      {width > fittedWidth && <Text variant="caption">เลื่อนไปด้านข้างเพื่อดูครบทุกร้าน</Text>}
      <HorizontalScroll>
        <Stack>
          {ROWS.map(({ Cell, label }, rowIndex) => (
            <Row key={rowIndex} align="stretch">
              {branches.map((branch) => (
                <Stack
                  key={branch.branchId}
                  style={[
                    styles.cell,
                    { width },
                    label && styles.labelledCell,
                    rowIndex === 0 && styles.firstCell,
                    rowIndex === ROWS.length - 1 && styles.lastCell,
                  ]}
                >
                  {label && <Text variant="caption">{label}</Text>}
                  <Cell branch={branch} />
                </Stack>
              ))}
            </Row>
          ))}
        </Stack>
      </HorizontalScroll>
    </>
  );
}

const styles = StyleSheet.create({
  cell: {
    paddingHorizontal: spacing.md,
    paddingBottom: spacing.sm,
    backgroundColor: colors.surface,
  },
  labelledCell: { paddingTop: spacing.sm, borderTopWidth: 1, borderTopColor: colors.outline },
  firstCell: { overflow: 'hidden', borderTopLeftRadius: radii.lg, borderTopRightRadius: radii.lg },
  lastCell: { borderBottomLeftRadius: radii.lg, borderBottomRightRadius: radii.lg },
  cover: { height: sizes.thumbnail, marginHorizontal: -spacing.md, marginBottom: spacing.sm },
  service: { paddingVertical: spacing.xs },
});
