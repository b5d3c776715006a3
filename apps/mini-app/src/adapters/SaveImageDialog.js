import { Button, Card, Stack, Text } from '@tamnat/mobile/src/components/ui';
import { colors } from '@tamnat/mobile/src/theme';
import { Modal, StyleSheet } from 'react-native';
import { create } from 'zustand';

const TITLE = 'บันทึกรูป QR';
const IMAGE_STYLE = { width: '100%', maxHeight: '45vh', objectFit: 'contain' };

const useImageStore = create(() => ({ url: null }));

export const openSaveImageDialog = (url) => useImageStore.setState({ url });

const closeDialog = () => useImageStore.setState({ url: null });

export function SaveImageDialog() {
  const { url } = useImageStore();
  if (url === null) {
    return null;
  }
  return (
    <Modal transparent aria-label={TITLE} onRequestClose={closeDialog}>
      <Stack grow justify="center" padding="xl" style={styles.scrim}>
        <Card padding="xl" gap="md">
          <Text role="heading" variant="title" align="center">
            {TITLE}
          </Text>
          {/* Only a visible <img> has the browser's long-press menu. */}
          <img src={url} alt="รูป QR" style={IMAGE_STYLE} />
          <Text color="secondaryText" align="center">
            {'แตะรูปค้างไว้แล้วเลือกบันทึก\nหรือจับภาพหน้าจอนี้'}
          </Text>
          <Button label="เสร็จแล้ว" onPress={closeDialog} />
        </Card>
      </Stack>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { backgroundColor: colors.scrim },
});
