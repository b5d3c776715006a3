import { StyleSheet } from 'react-native';

import { BackButton, IconButton, Row, Text } from '../../../components/ui';
import { colors, shadows, sizes, spacing } from '../../../theme';
import { useShopLink } from '../useShopLink';
import { FavouriteButton } from './FavouriteButton';

export const HEADER_HEIGHT = sizes.touchTarget + 2 * spacing.sm;

/** Floats over the cover. With `isOpaque` it is a bar that shows the store's name. */
export function ShopHeader({ shop: { store, branches }, branch, isOpaque }) {
  const { shareLink } = useShopLink(store, branches.length > 1 ? branch : undefined);
  return (
    <Row justify="space-between" style={[styles.header, isOpaque && styles.opaque]}>
      <BackButton tone="surface" />
      {isOpaque && (
        <Text grow variant="section" numberOfLines={1}>
          {store.name}
        </Text>
      )}
      <Row>
        <IconButton
          icon="share-variant-outline"
          label="แชร์ร้านนี้"
          tone="surface"
          onPress={shareLink}
        />
        <FavouriteButton store={store} />
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  header: {
    position: 'absolute',
    zIndex: 1,
    width: '100%',
    height: HEADER_HEIGHT,
    paddingHorizontal: spacing.sm,
    pointerEvents: 'box-none',
  },
  opaque: { backgroundColor: colors.surface, boxShadow: shadows.card, pointerEvents: 'auto' },
});
