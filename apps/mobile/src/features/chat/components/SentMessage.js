import { memo, useState } from 'react';

import { FileBubble, ImageBubble, MessageCaption, MessageFrame, TextBubble } from './Bubbles';
import { PhotoViewer } from '../../../components/media/PhotoViewer';
import { useOpenFileMutation } from '../../../components/media/useOpenFileMutation';
import { IconButton, Pill, Row, Stack } from '../../../components/ui';
import { formatDateTime, formatFullDate, formatRelativeDate, formatTime } from '../../../lib/dates';
import { joinParts } from '../../../lib/text';

const SENT_STATUS = { icon: 'check', label: 'ส่งแล้ว' };
const READ_STATUS = { icon: 'check-all', label: 'อ่านแล้ว', color: 'primary' };

function Attachment({ message: { file, sentAt }, isOutgoing }) {
  const openFileMutation = useOpenFileMutation(() => file);
  const [isViewerOpen, setIsViewerOpen] = useState(false);
  if (file.thumbnailUrl === null) {
    return (
      <FileBubble
        fileName={file.fileName}
        sizeBytes={file.sizeBytes}
        isOutgoing={isOutgoing}
        isBusy={openFileMutation.isPending}
        disabled={openFileMutation.isPending}
        onPress={openFileMutation.mutate}
      />
    );
  }
  return (
    <>
      <ImageBubble
        aria-label="ดูรูปภาพ"
        url={file.thumbnailUrl}
        aspectRatio={file.width / file.height}
        onPress={() => setIsViewerOpen(true)}
      />
      {isViewerOpen && (
        <PhotoViewer
          title={formatDateTime(sentAt)}
          urls={[file.url]}
          actions={
            <IconButton
              icon="share-variant-outline"
              label="แชร์หรือบันทึกรูป"
              tone="surface"
              disabled={openFileMutation.isPending}
              onPress={openFileMutation.mutate}
            />
          }
          onClose={() => setIsViewerOpen(false)}
        />
      )}
    </>
  );
}

export const SentMessage = memo(function SentMessageRow({
  message,
  isOutgoing,
  hasSenderName,
  isFirstOfDay,
  isLastOfGroup,
}) {
  const { text, file, senderName, sentAt, readAt } = message;
  return (
    <Stack>
      {isFirstOfDay && (
        <Row justify="center" padding="sm">
          <Pill tone="neutral" label={formatRelativeDate(sentAt, formatFullDate)} />
        </Row>
      )}
      <MessageFrame isOutgoing={isOutgoing}>
        {file ? (
          <Attachment message={message} isOutgoing={isOutgoing} />
        ) : (
          <TextBubble text={text} isOutgoing={isOutgoing} />
        )}
        {isLastOfGroup && (
          <MessageCaption
            text={joinParts(hasSenderName && senderName, formatTime(sentAt))}
            status={isOutgoing && (readAt ? READ_STATUS : SENT_STATUS)}
          />
        )}
      </MessageFrame>
    </Stack>
  );
});
