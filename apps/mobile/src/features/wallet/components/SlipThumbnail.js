import { StyleSheet } from 'react-native';

import { Photo } from '../../../components/media/Photo';
import { Icon, Stack } from '../../../components/ui';
import { colors, radii, sizes } from '../../../theme';

/** The icon shows until the picture loads, and if its signed `url` has expired. */
export function SlipThumbnail({ url }) {
  return (
    <Stack align="center" justify="center" style={styles.frame}>
      <Icon name="receipt-text-outline" color="secondaryText" />
      {url && <Photo url={url} contentPosition="top" style={StyleSheet.absoluteFill} />}
    </Stack>
  );
}

const styles = StyleSheet.create({
  frame: {
    width: sizes.header,
    height: sizes.thumbnail,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radii.sm,
    backgroundColor: colors.surfaceMuted,
    overflow: 'hidden',
  },
});
