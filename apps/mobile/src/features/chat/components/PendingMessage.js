import { StyleSheet } from 'react-native';

import {
  FileBubble,
  IMAGE_WIDTH,
  ImageBubble,
  MessageCaption,
  MessageFrame,
  TextBubble,
} from './Bubbles';
import { ProgressBar } from '../../../components/ProgressBar';
import { Icon, Row, Stack, Text, TextLink } from '../../../components/ui';
import { getErrorMessage } from '../../../lib/errors';
import { useIsOnline } from '../../../lib/useIsOnline';
import { removeOutboxMessage, retryOutboxMessage } from '../../../state/outbox';
import { sizes, spacing } from '../../../theme';
import { needsUpload, useUploadProgress } from '../useOutboxDelivery';

// The same file would be refused again.
const PERMANENT_ERROR_CODES = ['file_too_large', 'file_empty', 'image_too_large'];

function PendingBubble({ message: { text, localFile } }) {
  if (!localFile) {
    return <TextBubble isOutgoing text={text} />;
  }
  return localFile.isImage ? (
    <ImageBubble url={localFile.uri} />
  ) : (
    <FileBubble isOutgoing fileName={localFile.name} sizeBytes={localFile.size} />
  );
}

function UploadProgress({ requestId }) {
  const progress = useUploadProgress(requestId);
  return (
    <Stack style={styles.progress}>
      <ProgressBar label="กำลังส่งไฟล์" fraction={progress} />
      <Row wrap justify="space-between" style={styles.actions}>
        <Text variant="caption">{`กำลังส่ง ${Math.floor(progress * 100)}%`}</Text>
        <TextLink label="ยกเลิก" onPress={() => removeOutboxMessage(requestId)} />
      </Row>
    </Stack>
  );
}

function FailureActions({ message }) {
  const { requestId, errorCode } = message;
  return (
    <Stack style={styles.failure}>
      <Stack accessible role="alert" align="flex-end">
        <Row gap="xs">
          <Icon name="alert-circle-outline" color="error" size={sizes.iconSmall} />
          <Text variant="label" color="error">
            ส่งไม่สำเร็จ
          </Text>
        </Row>
        <Text variant="caption" color="error" align="right">
          {getErrorMessage({ code: errorCode })}
        </Text>
      </Stack>
      <Row wrap gap="xl" justify="flex-end" style={styles.actions}>
        <TextLink
          label="ลบข้อความ"
          icon="trash-can-outline"
          color="secondaryText"
          onPress={() => removeOutboxMessage(requestId)}
        />
        {!PERMANENT_ERROR_CODES.includes(errorCode) && (
          <TextLink label="ส่งอีกครั้ง" icon="refresh" onPress={() => retryOutboxMessage(message)} />
        )}
      </Row>
    </Stack>
  );
}

/** A message that is still in the outbox. */
export function PendingMessage({ message, isLastOfGroup }) {
  const label = useIsOnline() ? 'กำลังส่ง' : 'จะส่งเมื่อมีอินเทอร์เน็ต';
  return (
    <MessageFrame isOutgoing>
      <PendingBubble message={message} />
      {message.errorCode && <FailureActions message={message} />}
      {needsUpload(message) ? (
        <UploadProgress requestId={message.requestId} />
      ) : (
        isLastOfGroup && <MessageCaption status={{ icon: 'clock-outline', label }} />
      )}
    </MessageFrame>
  );
}

const styles = StyleSheet.create({
  progress: { width: IMAGE_WIDTH, marginTop: spacing.xs },
  failure: { alignSelf: 'stretch' },
  actions: { paddingVertical: spacing.md, marginTop: -spacing.sm },
});
