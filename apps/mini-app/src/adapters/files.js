import { copyText } from '@tamnat/mobile/src/components/clipboard';
import { showErrorToast } from '@tamnat/mobile/src/state/toast';
import axios from 'axios';

import { openSaveImageDialog } from './SaveImageDialog';

async function uploadFile({ url, headers, file, onProgress }) {
  const form = new FormData();
  form.append('file', await (await fetch(file.uri)).blob());
  form.append('fileName', file.name);
  const { status, data } = await axios.post(url, form, {
    headers,
    responseType: 'text',
    validateStatus: null,
    onUploadProgress: ({ progress }) => onProgress(progress),
  });
  return { status, body: data };
}

function downloadFile(url, fileName) {
  Object.assign(document.createElement('a'), { href: url, download: fileName }).click();
}

/**
 * LINE's browser can't download, so there a file opens in the phone's own browser, and the user
 * saves an image from a dialog.
 *
 * @param {import('.').LiffState} liffState
 */
export function createFiles({ liff, isInitialized }) {
  return {
    uploadFile,

    async openFile({ url, fileName }) {
      if (liff.isInClient()) {
        liff.openWindow({ url, external: true });
      } else {
        downloadFile(url, fileName);
      }
    },

    async saveImage({ base64, fileName }) {
      const url = `data:image/png;base64,${base64}`;
      if (liff.isInClient()) {
        openSaveImageDialog(url);
        return false;
      }
      downloadFile(url, fileName);
      return true;
    },

    async shareLink({ title, url }) {
      if (isInitialized && liff.isInClient() && liff.isApiAvailable('shareTargetPicker')) {
        await liff
          .shareTargetPicker([{ type: 'text', text: `${title}\n${url}` }])
          .catch(showErrorToast);
      } else {
        await copyText({ name: 'ลิงก์', text: url });
      }
    },

    // A page has no access to the browser's cache.
    async clearCache() {},
  };
}
