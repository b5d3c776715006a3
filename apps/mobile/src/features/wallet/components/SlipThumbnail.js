import { StyleSheet } from 'react-native';

import { Photo } from '../../../components/media/Photo';
import { colors, radii, sizes } from '../../../theme';

export function SlipThumbnail({ url }) {
  return <Photo url={url} contentPosition="top" style={styles.thumbnail} />;
}

const styles = StyleSheet.create({
  thumbnail: {
    width: sizes.header,
    height: sizes.thumbnail,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radii.sm,
    backgroundColor: colors.surfaceMuted,
  },
});
