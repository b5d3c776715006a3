import { Linking } from 'react-native';

import { MapView } from './MapView';
import { QrScanner } from './QrScanner';
import { files } from './files';
import { lineSignIn } from './lineSignIn';
import { localReminders } from './localReminders';
import { pushService } from './pushService';
import { tokenStorage } from './tokenStorage';

/** Every adapter but `crashReporter`, which needs a key. */
export const deviceAdapters = {
  files,
  lineSignIn,
  localReminders,
  openSettings: () => Linking.openSettings(),
  pushService,
  tokenStorage,
  MapView,
  QrScanner,
};
