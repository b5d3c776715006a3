/**
 * Each picker returns a `LocalFile`, or null if the user cancels. Images come back compressed.
 *
 * @typedef {{ uri: string, name: string, mimeType: string, size?: number, isImage: boolean }} LocalFile
 */
import { getDocumentAsync } from 'expo-document-picker';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';

import { AppError } from './errors';

const MAX_IMAGE_SIDE = 2048;
const JPEG_QUALITY = 0.8;
const PHOTO_MIME_TYPES = ['image/jpeg', 'image/png', 'image/webp', 'image/heic', 'image/heif'];

async function renderScaledImage(uri) {
  const context = ImageManipulator.manipulate(uri);
  const image = await context.renderAsync();
  const longerSide = image.width > image.height ? 'width' : 'height';
  if (image[longerSide] <= MAX_IMAGE_SIDE) {
    return image;
  }
  return context.resize({ [longerSide]: MAX_IMAGE_SIDE }).renderAsync();
}

async function compressImage(sourceUri) {
  try {
    const image = await renderScaledImage(sourceUri);
    const { uri } = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
    return { uri, name: 'image.jpg', mimeType: 'image/jpeg', isImage: true };
  } catch {
    throw new AppError({ code: 'image_invalid', message: 'the image could not be decoded' });
  }
}

export async function takePhoto() {
  const { granted } = await ImagePicker.requestCameraPermissionsAsync();
  if (!granted) {
    throw new AppError({ code: 'camera_denied', message: 'camera permission was denied' });
  }
  const { canceled, assets } = await ImagePicker.launchCameraAsync();
  return canceled ? null : compressImage(assets[0].uri);
}

/** The system's photo picker needs no permission. */
export async function pickPhoto() {
  const { canceled, assets } = await ImagePicker.launchImageLibraryAsync();
  return canceled ? null : compressImage(assets[0].uri);
}

export async function pickFile({ acceptsAnyType }) {
  const { canceled, assets } = await getDocumentAsync({ type: acceptsAnyType ? '*/*' : 'image/*' });
  if (canceled) {
    return null;
  }
  const { uri, name, mimeType, size } = assets[0];
  const isPhoto = PHOTO_MIME_TYPES.includes(mimeType);
  return isPhoto ? compressImage(uri) : { uri, name, mimeType, size, isImage: false };
}
