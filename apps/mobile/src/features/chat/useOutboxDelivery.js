import { useEffect, useEffectEvent } from 'react';
import { create } from 'zustand';

import { useAdapters } from '../../adapters/context';
import { cacheMessage } from '../../api/chat';
import { uploadMedia } from '../../api/media';
import { isTransientError } from '../../lib/errors';
import { emitWithAck, subscribeToEvent } from '../../realtime/socket';
import {
  hasOutboxMessage,
  removeOutboxMessage,
  updateOutboxMessage,
  useOutboxStore,
} from '../../state/outbox';

// Longer than the acknowledgement timeout.
const RESEND_INTERVAL_MS = 12_000;

const useUploadStore = create(() => ({ requestId: null, progress: 0 }));

/** Returns how much of an outbox message's file is uploaded, from 0 to 1. */
export const useUploadProgress = (requestId) =>
  useUploadStore((upload) => (upload.requestId === requestId ? upload.progress : 0));

export const needsUpload = ({ localFile, fileKey, errorCode }) =>
  Boolean(localFile) && !fileKey && !errorCode;

const isReadyToSend = (message) => !message.errorCode && !needsUpload(message);

async function uploadAttachment(files, { requestId, localFile }) {
  const onProgress = (progress) => useUploadStore.setState({ requestId, progress });
  onProgress(0);
  const { key } = await uploadMedia(files, { file: localFile, purpose: 'chat', onProgress });
  updateOutboxMessage(requestId, { fileKey: key });
}

async function sendMessage({ requestId, storeId, customerId, text, fileKey }) {
  cacheMessage(
    await emitWithAck('message:send', { requestId, storeId, customerId, text, fileKey }),
  );
  removeOutboxMessage(requestId);
}

/**
 * Sends the outbox one message at a time, which keeps its order. Files upload beside that, so a
 * large one delays no text. `onFailure(message, error)` follows a refusal or a failed upload.
 */
export function useOutboxDelivery(onFailure) {
  const { files } = useAdapters();
  const nextUpload = useOutboxStore(({ messages }) => messages.find(needsUpload));
  const nextMessage = useOutboxStore(({ messages }) => messages.find(isReadyToSend));

  const handleFailure = useEffectEvent((message, error) => {
    if (hasOutboxMessage(message.requestId)) {
      updateOutboxMessage(message.requestId, { errorCode: error.code ?? 'server_error' });
      onFailure(message, error);
    }
  });

  useEffect(() => {
    if (nextUpload) {
      uploadAttachment(files, nextUpload).catch((error) => handleFailure(nextUpload, error));
    }
  }, [files, nextUpload]);

  useEffect(() => {
    if (!nextMessage) {
      return undefined;
    }
    function attemptSend() {
      sendMessage(nextMessage).catch((error) => {
        if (!isTransientError(error)) {
          handleFailure(nextMessage, error);
        }
      });
    }
    attemptSend();
    const timer = setInterval(attemptSend, RESEND_INTERVAL_MS);
    const unsubscribe = subscribeToEvent('connect', attemptSend);
    return () => {
      clearInterval(timer);
      unsubscribe();
    };
  }, [nextMessage]);
}
