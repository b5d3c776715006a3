const path = require('node:path');

const BRAND_COLOR = '#1B44B8';
const CAMERA_PERMISSION = 'ตามนัดใช้กล้องเพื่อถ่ายสลิป ถ่ายรูปส่งในแชท และสแกนคูปอง';
const PHOTOS_PERMISSION = 'ตามนัดใช้รูปที่คุณเลือกเพื่อแนบสลิป ส่งในแชท และแสดงในหน้าร้าน';

// Absolute, because the dev and mini-app workspaces reuse this configuration.
const resolveAsset = (name) => path.join(__dirname, 'assets', name);

module.exports = {
  name: 'ตามนัด',
  slug: 'tamnat',
  scheme: 'tamnat',
  version: '1.0.0',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'light',
  icon: resolveAsset('icon.png'),
  ios: {
    bundleIdentifier: 'app.tamnat',
    infoPlist: { CFBundleDevelopmentRegion: 'th' },
  },
  android: {
    package: 'app.tamnat',
    // The offline copy holds a user's bookings and balances.
    allowBackup: false,
    adaptiveIcon: { foregroundImage: resolveAsset('mark.png'), backgroundColor: BRAND_COLOR },
    blockedPermissions: [
      'android.permission.RECORD_AUDIO',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.READ_MEDIA_VISUAL_USER_SELECTED',
    ],
    permissions: ['android.permission.SCHEDULE_EXACT_ALARM'],
  },
  plugins: [
    [
      'expo-splash-screen',
      { image: resolveAsset('mark.png'), imageWidth: 240, backgroundColor: BRAND_COLOR },
    ],
    [
      'expo-camera',
      {
        cameraPermission: CAMERA_PERMISSION,
        microphonePermission: false,
        recordAudioAndroid: false,
      },
    ],
    [
      'expo-image-picker',
      {
        cameraPermission: CAMERA_PERMISSION,
        photosPermission: PHOTOS_PERMISSION,
        microphonePermission: false,
      },
    ],
    [
      'expo-media-library',
      {
        photosPermission: PHOTOS_PERMISSION,
        savePhotosPermission: 'ตามนัดบันทึกรูป QR ลงในเครื่อง เพื่อให้คุณเปิดในแอปธนาคารหรือนำไปพิมพ์',
        granularPermissions: [],
      },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission: 'ตามนัดใช้ตำแหน่งของคุณเพื่อแสดงร้านที่อยู่ใกล้ และปักหมุดร้าน',
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
      },
    ],
    ['expo-notifications', { icon: resolveAsset('notification-icon.png'), color: BRAND_COLOR }],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'react-native-maps',
      {
        androidGoogleMapsApiKey: process.env.GOOGLE_MAPS_ANDROID_API_KEY,
        iosGoogleMapsApiKey: process.env.GOOGLE_MAPS_IOS_API_KEY,
      },
    ],
  ],
};
