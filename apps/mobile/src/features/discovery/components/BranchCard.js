import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { RatingSummary } from '../../../components/RatingSummary';
import { StoreCover } from '../../../components/StoreCover';
import { Card, Pill, Row, Stack, Text } from '../../../components/ui';
import { CATEGORIES } from '../../../lib/categories';
import { formatRelativeDate, formatTime } from '../../../lib/dates';
import { formatBaht } from '../../../lib/money';
import { formatDistance } from '../../../lib/numbers';
import { joinParts } from '../../../lib/text';
import { radii, sizes, spacing } from '../../../theme';
import { FavouriteButton } from '../../store/components/FavouriteButton';

const COVER_HEIGHT = 128;

export function NextFreeTimePill({ nextFreeAt }) {
  if (nextFreeAt === null) {
    return <Pill tone="neutral" icon="calendar-outline" label="ดูวันว่างถัดไป" />;
  }
  const label = `ว่าง${formatRelativeDate(nextFreeAt)} ${formatTime(nextFreeAt)}`;
  return <Pill tone="success" icon="clock-outline" label={label} />;
}

export function BranchCard({ card, hasCover = true }) {
  const navigation = useNavigation();
  const { store, branchId } = card;
  return (
    <View>
      <Card
        padding="none"
        gap="none"
        onPress={() => navigation.navigate('Shop', { storeId: store.id, branchId })}
      >
        {hasCover && <StoreCover store={store} style={styles.cover} />}
        {hasCover && card.promotionTitle && (
          <Row style={styles.promotion}>
            <Pill tone="action" icon="tag" label={card.promotionTitle} numberOfLines={1} />
          </Row>
        )}
        <Stack gap="xs" style={styles.details}>
          <Row>
            <Text grow variant="section" numberOfLines={2}>
              {store.name}
            </Text>
            <RatingSummary rating={card.rating} />
          </Row>
          <Text variant="caption">
            {joinParts(
              CATEGORIES[store.category].label,
              card.branchName,
              formatDistance(card.distanceMeters),
            )}
          </Text>
          <Row wrap justify="space-between">
            <NextFreeTimePill nextFreeAt={card.nextFreeAt} />
            {card.priceFromBaht !== null && (
              <Row gap="xs">
                <Text variant="caption">เริ่มต้น</Text>
                <Text variant="strong">{formatBaht(card.priceFromBaht)}</Text>
              </Row>
            )}
          </Row>
        </Stack>
      </Card>
      {hasCover && (
        <View style={styles.favourite}>
          <FavouriteButton store={store} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  cover: { height: COVER_HEIGHT, borderTopLeftRadius: radii.lg, borderTopRightRadius: radii.lg },
  promotion: { position: 'absolute', top: spacing.md, left: spacing.md, right: sizes.thumbnail },
  favourite: { position: 'absolute', top: spacing.sm, right: spacing.sm },
  details: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
