import { useState } from 'react';
import { StyleSheet, View, useWindowDimensions } from 'react-native';

import { StoreCover } from '../../../components/StoreCover';
import { BackButton, IconButton, Pill, Row } from '../../../components/ui';
import { radii, spacing } from '../../../theme';
import { useShopLink } from '../useShopLink';
import { FavouriteButton } from './FavouriteButton';
import { PhotoCarousel } from './PhotoCarousel';

const COVER_HEIGHT = 224;

export function ShopCover({ store }) {
  const { width } = useWindowDimensions();
  const { shareLink } = useShopLink(store);
  const [photoIndex, setPhotoIndex] = useState(0);
  return (
    <View>
      {store.photos.length > 0 ? (
        <PhotoCarousel
          title={store.name}
          photos={store.photos}
          photoStyle={{ width, height: COVER_HEIGHT }}
          onIndexChange={setPhotoIndex}
        />
      ) : (
        <StoreCover store={store} style={styles.cover} />
      )}
      <View style={styles.back}>
        <BackButton tone="surface" />
      </View>
      <Row style={styles.actions}>
        <IconButton
          icon="share-variant-outline"
          label="แชร์ร้านนี้"
          tone="surface"
          onPress={shareLink}
        />
        <FavouriteButton store={store} />
      </Row>
      {store.photos.length > 1 && (
        <View style={styles.counter}>
          <Pill tone="overPhoto" label={`${photoIndex + 1}/${store.photos.length}`} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  cover: { height: COVER_HEIGHT },
  back: { position: 'absolute', top: spacing.md, left: spacing.lg },
  actions: { position: 'absolute', top: spacing.md, right: spacing.lg },
  counter: { position: 'absolute', right: spacing.lg, bottom: radii.xl + spacing.md },
});
