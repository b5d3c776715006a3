/** The phone's hardware and system dialogs. Tests change `device` to choose what they answer. */
import { networkLink } from './networkLink';

const INITIAL_DEVICE = {
  isOnline: true,
  // About 650 m from the test branch; null denies the permission.
  position: { latitude: 13.7262, longitude: 100.5812 },
  isCameraAllowed: true,
  // What the camera, the gallery or the file picker returns: { uri, name, mimeType, size }.
  pickedFile: null,
};

export const device = { ...INITIAL_DEVICE };

export function resetDevice() {
  Object.assign(device, INITIAL_DEVICE);
  networkLink.setReachable(true);
}

const networkListeners = new Set();

export function setOnline(isOnline) {
  device.isOnline = isOnline;
  networkLink.setReachable(isOnline);
  networkListeners.forEach((listener) => listener({ isConnected: isOnline }));
}

/** Returns a value for `device.pickedFile`. */
export function createPickedFile({ content, name, mimeType }) {
  const bytes = Buffer.from(content);
  return {
    uri: `data:${mimeType};base64,${bytes.toString('base64')}`,
    name,
    mimeType,
    size: bytes.length,
  };
}

export function createPickedImage() {
  const content = require('node:fs').readFileSync(
    require.resolve('@tamnat/mobile/assets/icon.png'),
  );
  return createPickedFile({ content, name: 'photo.png', mimeType: 'image/png' });
}

const openPicker = async () => ({ canceled: !device.pickedFile, assets: [device.pickedFile] });

export const netInfoMock = {
  addEventListener(listener) {
    networkListeners.add(listener);
    listener({ isConnected: device.isOnline });
    return () => networkListeners.delete(listener);
  },
};

export const locationMock = {
  requestForegroundPermissionsAsync: async () => ({ granted: device.position !== null }),
  getCurrentPositionAsync: async () => ({ coords: device.position }),
};

export const imagePickerMock = {
  requestCameraPermissionsAsync: async () => ({ granted: device.isCameraAllowed }),
  launchCameraAsync: openPicker,
  launchImageLibraryAsync: openPicker,
};

export const documentPickerMock = { getDocumentAsync: openPicker };

export const imageManipulatorMock = {
  SaveFormat: { JPEG: 'jpeg' },
  ImageManipulator: {
    manipulate: (uri) => ({
      renderAsync: async () => ({ width: 1024, height: 1024, saveAsync: async () => ({ uri }) }),
    }),
  },
};
