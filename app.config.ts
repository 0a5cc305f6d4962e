import 'tsx/cjs';
import type { ExpoConfig } from 'expo/config';
import { PALETTES } from './src/constants/theme';

const IS_DEVELOPMENT = process.env.APP_VARIANT === 'development';
const APP_ID = IS_DEVELOPMENT ? 'com.almaway.app.dev' : 'com.almaway.app';
const RED = PALETTES.light.solid;
const icon = (name: string) => `./src/assets/icons/${name}.png`;

/** A development build has no Firebase project, and so needs no keys. */
const RELEASE_PLUGINS: ExpoConfig['plugins'] = [
  './plugins/withRatesAddress.ts',
  ['@react-native-firebase/app', { ios: { disableSPM: true } }],
  '@react-native-firebase/crashlytics',
  [
    'expo-build-properties',
    { ios: { useFrameworks: 'static', forceStaticLinking: ['RNFBApp', 'RNFBCrashlytics'] } },
  ],
];

/** Libraries and Expo's template ask for these, for features that the app does not use. */
const UNUSED_PERMISSIONS = [
  'android.permission.ACCESS_WIFI_STATE',
  'android.permission.DOWNLOAD_WITHOUT_NOTIFICATION',
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.READ_MEDIA_IMAGES',
  'android.permission.SYSTEM_ALERT_WINDOW',
  'com.google.android.c2dm.permission.RECEIVE',
];

const config: ExpoConfig = {
  name: IS_DEVELOPMENT ? 'Almaway Dev' : 'Almaway',
  slug: 'almaway',
  version: '1.0.0',
  platforms: ['ios', 'android'],
  icon: icon('icon'),
  userInterfaceStyle: 'automatic',
  ios: {
    bundleIdentifier: APP_ID,
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    googleServicesFile: IS_DEVELOPMENT ? undefined : process.env.GOOGLE_SERVICES_PLIST,
  },
  android: {
    package: APP_ID,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: icon('adaptive-icon'),
      monochromeImage: icon('adaptive-icon'),
      backgroundColor: RED,
    },
    blockedPermissions: UNUSED_PERMISSIONS,
    googleServicesFile: IS_DEVELOPMENT ? undefined : process.env.GOOGLE_SERVICES_JSON,
  },
  plugins: [
    // A plugin's changes are applied after those listed below it, so this one must come first.
    './plugins/withFewerPermissions.ts',
    './plugins/withoutBackups.ts',
    ['expo-splash-screen', { image: icon('splash-icon'), imageWidth: 180, backgroundColor: RED }],
    ['expo-notifications', { icon: icon('notification-icon'), color: RED }],
    [
      'expo-local-authentication',
      {
        faceIDPermission: 'Almaway uses Face ID to keep your grades, offers and documents private.',
      },
    ],
    [
      'expo-image-picker',
      {
        cameraPermission:
          'Almaway uses the camera to read offer letters and keep documents. Pictures stay on this phone.',
        photosPermission:
          'Almaway opens only the picture you choose, to read an offer letter or keep a document.',
        microphonePermission: false,
      },
    ],
    ...(IS_DEVELOPMENT ? [] : RELEASE_PLUGINS),
  ],
};

export default config;
