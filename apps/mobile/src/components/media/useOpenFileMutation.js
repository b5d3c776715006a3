import { useMutation } from '@tanstack/react-query';

import { useAdapters } from '../../adapters/context';
import { resolveApiUrl } from '../../api/client';
import { showErrorToast } from '../../state/toast';

/** Hands the `FileRead` that `getFile` returns, or resolves with, to another app. */
export function useOpenFileMutation(getFile) {
  const { files } = useAdapters();
  return useMutation({
    async mutationFn(variables) {
      const { url, fileName, mime } = await getFile(variables);
      await files.openFile({ url: resolveApiUrl(url), fileName, mime });
    },
    onError: showErrorToast,
  });
}
