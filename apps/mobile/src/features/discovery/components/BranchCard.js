import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { RatingSummary } from '../../../components/RatingSummary';
import { StoreCover } from '../../../components/StoreCover';
import { Avatar, Card, Pill, Row, Stack, Text } from '../../../components/ui';
import { CATEGORIES } from '../../../lib/categories';
import { formatRelativeDate, formatTime } from '../../../lib/dates';
import { formatBaht } from '../../../lib/money';
import { formatDistance } from '../../../lib/numbers';
import { joinParts } from '../../../lib/text';
import { colors, radii, sizes, spacing } from '../../../theme';
import { FavouriteButton } from '../../store/components/FavouriteButton';

const COVER_HEIGHT = 128;

function Cover({ card }) {
  return (
    <>
      <StoreCover store={card.store} style={styles.cover} />
      {card.promotionTitle && (
        <Row style={styles.promotion}>
          <Pill tone="action" icon="tag" label={card.promotionTitle} numberOfLines={1} />
        </Row>
      )}
    </>
  );
}

function NextFreeTimePill({ nextFreeAt }) {
  if (nextFreeAt === null) {
    return <Pill tone="neutral" icon="calendar-outline" label="ดูวันว่างถัดไป" />;
  }
  const label = `ว่าง${formatRelativeDate(nextFreeAt)} ${formatTime(nextFreeAt)}`;
  return <Pill tone="success" icon="clock-outline" label={label} />;
}

function Details({ card }) {
  const { name, category } = card.store;
  return (
    <Stack gap="xs" style={styles.details}>
      <Row>
        <Text grow variant="section" numberOfLines={2}>
          {name}
        </Text>
        <RatingSummary rating={card.rating} />
      </Row>
      <Text variant="caption">
        {joinParts(
          CATEGORIES[category].label,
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
  );
}

function ShopLinkCard({ card: { store, branchId }, children }) {
  const navigation = useNavigation();
  return (
    <Card
      padding="none"
      gap="none"
      onPress={() => navigation.navigate('Shop', { storeId: store.id, branchId })}
    >
      {children}
    </Card>
  );
}

export function BranchCard({ card }) {
  return (
    <View>
      <ShopLinkCard card={card}>
        <Cover card={card} />
        <Details card={card} />
      </ShopLinkCard>
      <View style={styles.corner}>
        <FavouriteButton store={card.store} />
      </View>
    </View>
  );
}

export function CompactBranchCard({ card }) {
  return (
    <ShopLinkCard card={card}>
      <Details card={card} />
    </ShopLinkCard>
  );
}

export function SelectableBranchCard({ card, isSelected, onPress }) {
  return (
    <Card
      role="checkbox"
      aria-checked={isSelected}
      padding="none"
      gap="none"
      style={isSelected && styles.selected}
      onPress={onPress}
    >
      <Cover card={card} />
      <Details card={card} />
      <View style={styles.corner}>
        <Avatar
          icon={isSelected ? 'check-bold' : 'plus'}
          tone={isSelected ? 'solid' : 'surface'}
          size={sizes.touchTarget}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  cover: { height: COVER_HEIGHT, borderTopLeftRadius: radii.lg, borderTopRightRadius: radii.lg },
  promotion: { position: 'absolute', top: spacing.md, left: spacing.md, right: sizes.thumbnail },
  corner: { position: 'absolute', top: spacing.sm, right: spacing.sm },
  details: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  selected: { boxShadow: `0 0 0 3px ${colors.primary}` },
});
