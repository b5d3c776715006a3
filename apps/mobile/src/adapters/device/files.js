import { Directory, File, Paths, UploadType } from 'expo-file-system';
import { Image } from 'expo-image';
import * as MediaLibrary from 'expo-media-library';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import { AppError } from '../../lib/errors';

const DOWNLOAD_DIRECTORY_NAME = 'Downloads';
// Where the Expo modules copy what the user picks.
const PICKER_DIRECTORY_NAMES = ['DocumentPicker', 'ImageManipulator', 'ImagePicker'];

function createDownloadFile(fileName) {
  const directory = new Directory(Paths.cache, DOWNLOAD_DIRECTORY_NAME);
  directory.create({ idempotent: true });
  return new File(directory, fileName);
}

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
    const destination = createDownloadFile(fileName);
    await File.downloadFileAsync(url, destination, { idempotent: true }).catch((error) => {
      throw new AppError({ code: 'network_unavailable', message: error.message });
    });
    await shareAsync(destination.uri, { mimeType: mime, dialogTitle: fileName });
  },

  async saveImage({ base64, fileName }) {
    const isWriteOnly = true;
    const { granted } = await MediaLibrary.requestPermissionsAsync(isWriteOnly);
    if (!granted) {
      throw new AppError({ code: 'photos_denied', message: 'photo permission was denied' });
    }
    const file = createDownloadFile(fileName);
    file.write(base64, { encoding: 'base64' });
    await MediaLibrary.Asset.create(file.uri);
    return true;
  },

  shareLink: ({ title, url }) => Share.share({ title, message: `${title}\n${url}` }),

  async clearCache() {
    for (const name of [DOWNLOAD_DIRECTORY_NAME, ...PICKER_DIRECTORY_NAMES]) {
      const directory = new Directory(Paths.cache, name);
      if (directory.exists) {
        directory.delete();
      }
    }
    await Image.clearDiskCache();
  },
};
