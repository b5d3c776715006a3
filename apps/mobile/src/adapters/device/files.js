import { File, Paths, UploadType } from 'expo-file-system';
import * as MediaLibrary from 'expo-media-library';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import { AppError } from '../../lib/errors';

export const files = {
  uploadFile({ url, headers, file, onProgress }) {
    return new File(file.uri).upload(url, {
      headers,
      uploadType: UploadType.MULTIPART,
      fieldName: 'file',
      mimeType: file.mimeType,
      parameters: { fileName: file.name },
      // A background session retries silently while offline, instead of failing.
      sessionType: 'foreground',
      onProgress: ({ bytesSent, totalBytes }) => onProgress(bytesSent / totalBytes),
    });
  },

  async openFile({ url, fileName, mime }) {
    const destination = new File(Paths.cache, fileName);
    await File.downloadFileAsync(url, destination, { idempotent: true });
    await shareAsync(destination.uri, { mimeType: mime, dialogTitle: fileName });
  },

  async saveImage({ base64, fileName }) {
    const isWriteOnly = true;
    const { granted } = await MediaLibrary.requestPermissionsAsync(isWriteOnly);
    if (!granted) {
      throw new AppError({ code: 'photos_denied', message: 'photo permission was denied' });
    }
    const file = new File(Paths.cache, fileName);
    file.write(base64, { encoding: 'base64' });
    await MediaLibrary.Asset.create(file.uri);
    return true;
  },

  shareLink: ({ title, url }) => Share.share({ title, message: `${title}\n${url}` }),
};
