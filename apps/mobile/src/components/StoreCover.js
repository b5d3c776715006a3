import { StyleSheet, View } from 'react-native';

import { CATEGORIES } from '../lib/categories';
import { categoryGradients, colors, radii, sizes } from '../theme';
import { Photo } from './media/Photo';
import { Gradient, Icon } from './ui';

/** A store's first photo over its category's gradient. `style` gives the size. */
export function StoreCover({ store, iconSize = sizes.header, style }) {
  return (
    <Gradient colors={categoryGradients[store.category]} style={[styles.cover, style]}>
      <View style={[styles.circle, styles.topCircle]} />
      <View style={[styles.circle, styles.bottomCircle]} />
      <Icon name={CATEGORIES[store.category].icon} color="onPrimary" size={iconSize} />
      {store.coverUrl && <Photo url={store.coverUrl} style={StyleSheet.absoluteFill} />}
    </Gradient>
  );
}

export function StoreAvatar({ store, size = sizes.avatar }) {
  const style = { width: size, height: size, borderRadius: radii.md };
  return <StoreCover store={store} iconSize={sizes.icon} style={style} />;
}

const styles = StyleSheet.create({
  cover: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  circle: {
    position: 'absolute',
    aspectRatio: 1,
    borderRadius: radii.pill,
    backgroundColor: colors.highlight,
  },
  topCircle: { width: '60%', left: '-15%', bottom: '25%' },
  bottomCircle: { width: '45%', right: '-8%', top: '45%' },
});
