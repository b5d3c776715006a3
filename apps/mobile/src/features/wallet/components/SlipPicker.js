import { randomUUID } from 'expo-crypto';
import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';

import { SlipThumbnail } from './SlipThumbnail';
import { ProgressBar } from '../../../components/ProgressBar';
import { AttachSheet } from '../../../components/media/AttachSheet';
import { PhotoViewer } from '../../../components/media/PhotoViewer';
import { useUploadMutation } from '../../../components/media/useUploadMutation';
import {
  Button,
  Card,
  ErrorNotice,
  Icon,
  Row,
  Stack,
  Text,
  TextLink,
  Touchable,
} from '../../../components/ui';
import { colors, radii, sizes, spacing } from '../../../theme';

function UploadedSlip({ image, onReplace }) {
  const [isViewerOpen, setIsViewerOpen] = useState(false);
  return (
    <Card>
      <Row gap="md">
        <SlipThumbnail url={image.thumbnailUrl} />
        <Stack grow gap="sm">
          <Row gap="xs">
            <Icon name="check-circle" color="success" />
            <Text variant="strong">แนบสลิปแล้ว</Text>
          </Row>
          <Row wrap gap="xl">
            <TextLink label="ดูสลิป" onPress={() => setIsViewerOpen(true)} />
            <TextLink label="เปลี่ยนรูป" onPress={onReplace} />
          </Row>
        </Stack>
      </Row>
      {isViewerOpen && (
        <PhotoViewer title="สลิป" urls={[image.url]} onClose={() => setIsViewerOpen(false)} />
      )}
    </Card>
  );
}

function UploadStatus({ file, upload, onRetry, onReplace }) {
  return (
    <Card gap="md">
      <Row gap="md">
        <SlipThumbnail url={file.uri} />
        {upload.isPending ? (
          <Stack grow gap="sm">
            <Text variant="strong">กำลังแนบสลิป</Text>
            <ProgressBar label="ความคืบหน้าการแนบสลิป" fraction={upload.progress} />
          </Stack>
        ) : (
          <Stack grow gap="sm" align="flex-start">
            <Text variant="strong">ยังแนบสลิปไม่สำเร็จ</Text>
            <TextLink label="เปลี่ยนรูป" onPress={onReplace} />
          </Stack>
        )}
      </Row>
      <ErrorNotice error={upload.error} />
      {!upload.isPending && (
        <Button needsNetwork variant="outline" icon="refresh" label="แนบอีกครั้ง" onPress={onRetry} />
      )}
    </Card>
  );
}

/** Picks and uploads a slip. `slip` is as in `useTopupDraft`. */
export function SlipPicker({ slip, isSheetOpen, onSheetOpenChange, onChange }) {
  const upload = useUploadMutation('slip');
  const openSheet = () => onSheetOpenChange(true);

  // Otherwise an upload in progress would restore a slip that was discarded.
  const { reset: resetUpload } = upload;
  useEffect(() => {
    if (!slip) {
      resetUpload();
    }
  }, [slip, resetUpload]);

  function uploadFile(file) {
    onChange({ file });
    upload.mutate(file, { onSuccess: (image) => onChange({ image, requestId: randomUUID() }) });
  }

  return (
    <>
      {!slip && (
        <Touchable style={styles.placeholder} onPress={openSheet}>
          <Icon name="image-plus-outline" size={sizes.iconLarge} />
          <Text variant="strong" color="primary" align="center">
            เลือกรูปหรือถ่ายสลิป
          </Text>
        </Touchable>
      )}
      {slip?.file && (
        <UploadStatus
          file={slip.file}
          upload={upload}
          onRetry={() => uploadFile(slip.file)}
          onReplace={openSheet}
        />
      )}
      {slip?.image && <UploadedSlip image={slip.image} onReplace={openSheet} />}
      {isSheetOpen && (
        <AttachSheet title="แนบสลิป" onPick={uploadFile} onClose={() => onSheetOpenChange(false)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  placeholder: {
    alignItems: 'center',
    padding: spacing.lg,
    borderWidth: 2,
    borderStyle: 'dashed',
    borderColor: colors.outlineStrong,
    borderRadius: radii.lg,
    backgroundColor: colors.surface,
  },
});
