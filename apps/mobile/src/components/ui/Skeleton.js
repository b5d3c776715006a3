import { StyleSheet, View } from 'react-native';

import { Card } from './Card';
import { Row, Stack } from './Stack';
import { colors, radii, sizes, spacing } from '../../theme';

const LINE_WIDTHS = ['90%', '62%', '40%'];

export function Skeleton({ cardCount = 3 }) {
  return (
    <Stack accessible role="progressbar" aria-label="กำลังโหลด" gap="md">
      {Array.from({ length: cardCount }, (_, index) => (
        <Card key={index}>
          <Row gap="md">
            <View style={styles.thumbnail} />
            <Stack grow gap="md">
              {LINE_WIDTHS.map((width) => (
                <View key={width} style={[styles.line, { width }]} />
              ))}
            </Stack>
          </Row>
        </Card>
      ))}
    </Stack>
  );
}

const styles = StyleSheet.create({
  thumbnail: {
    width: sizes.thumbnail,
    height: sizes.thumbnail,
    borderRadius: radii.md,
    backgroundColor: colors.surfaceMuted,
  },
  line: { height: spacing.md, borderRadius: radii.pill, backgroundColor: colors.surfaceMuted },
});
