import { useState } from 'react';
import { StyleSheet, View, useWindowDimensions } from 'react-native';

import { PhotoCarousel } from './PhotoCarousel';
import { StoreCover } from '../../../components/StoreCover';
import { Pill } from '../../../components/ui';
import { radii, spacing } from '../../../theme';

export const COVER_HEIGHT = 224;

export function ShopCover({ store }) {
  const { width } = useWindowDimensions();
  const [photoIndex, setPhotoIndex] = useState(0);
  if (store.photos.length === 0) {
    return <StoreCover store={store} style={styles.cover} />;
  }
  return (
    <View>
      <PhotoCarousel
        title={store.name}
        photos={store.photos}
        photoStyle={{ width, height: COVER_HEIGHT }}
        onIndexChange={setPhotoIndex}
      />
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
  counter: { position: 'absolute', right: spacing.lg, bottom: radii.xl + spacing.md },
});
