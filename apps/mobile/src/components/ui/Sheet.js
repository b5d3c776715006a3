import BottomSheet, { BottomSheetScrollView, BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { Pressable, StyleSheet, TextInput, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from './IconButton';
import { InputComponentContext } from './Input';
import { Overlay } from './Overlay';
import { Row, Stack } from './Stack';
import { Text } from './Text';
import { colors, radii, sizes, spacing } from '../../theme';

// On blur, BottomSheetTextInput calls currentlyFocusedInput, which react-native-web lacks.
const SheetTextInput = TextInput.State.currentlyFocusedInput ? BottomSheetTextInput : TextInput;

// The library's own handle and background announce themselves in English.
const Handle = () => <View style={styles.handle} />;
const Background = ({ style }) => <View style={[style, styles.background]} />;

/** A bottom sheet as tall as its content. Mount it to open it. */
export function Sheet({ title, onClose, children }) {
  const insets = useSafeAreaInsets();
  return (
    <Overlay label={title} onClose={onClose}>
      <Pressable accessible={false} tabIndex={-1} style={styles.scrim} onPress={onClose} />
      <BottomSheet
        accessible={false}
        accessibilityRole="none"
        accessibilityLabel={null}
        enablePanDownToClose
        keyboardBlurBehavior="restore"
        topInset={insets.top + spacing.xl}
        handleComponent={Handle}
        backgroundComponent={Background}
        onClose={onClose}
      >
        <BottomSheetScrollView keyboardShouldPersistTaps="handled">
          <Stack gap="md" style={[styles.content, { paddingBottom: spacing.lg + insets.bottom }]}>
            <Row style={styles.header}>
              <Text grow role="heading" variant="title">
                {title}
              </Text>
              <IconButton icon="close" label="ปิด" onPress={onClose} />
            </Row>
            <InputComponentContext value={SheetTextInput}>{children}</InputComponentContext>
          </Stack>
        </BottomSheetScrollView>
      </BottomSheet>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  scrim: { position: 'absolute', inset: 0, backgroundColor: colors.scrim },
  background: {
    borderTopLeftRadius: radii.xl,
    borderTopRightRadius: radii.xl,
    backgroundColor: colors.surface,
  },
  handle: {
    alignSelf: 'center',
    width: sizes.iconLarge,
    height: spacing.xs,
    marginVertical: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: colors.outlineStrong,
  },
  content: { paddingHorizontal: spacing.lg },
  header: { marginRight: -spacing.md },
});
