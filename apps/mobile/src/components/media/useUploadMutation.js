import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import { useAdapters } from '../../adapters/context';
import { uploadMedia } from '../../api/media';

/** A mutation from a `LocalFile` to its `FileRead`, with `progress` from 0 to 1. */
export function useUploadMutation(purpose) {
  const { files } = useAdapters();
  const [progress, setProgress] = useState(0);
  const mutation = useMutation({
    mutationFn: (file) => uploadMedia(files, { file, purpose, onProgress: setProgress }),
    onMutate: () => setProgress(0),
  });
  return { ...mutation, progress };
}
