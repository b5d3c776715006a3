import axios from 'axios';

export function createFiles(liff) {
  return {
    async uploadFile({ url, headers, file, onProgress }) {
      const form = new FormData();
      form.append('file', await (await fetch(file.uri)).blob(), file.name);
      const { status, data } = await axios.post(url, form, {
        headers,
        responseType: 'text',
        validateStatus: null,
        onUploadProgress: ({ progress }) => onProgress(progress),
      });
      return { status, body: data };
    },

    openFile: async ({ url }) => liff.openWindow({ url, external: true }),
  };
}
