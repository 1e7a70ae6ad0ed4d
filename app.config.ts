import type { ExpoConfig } from 'expo/config';

import packageJson from './package.json';
import englishTexts from './plugins/locales/en.json';

type Plugins = NonNullable<ExpoConfig['plugins']>;

const APPLICATION_ID = 'app.roadseal';
const LANGUAGES = ['en', 'ko', 'ja', 'es'];
const PRIMARY_COLOR = '#4f46e5';

/** Permissions that the template or a library declares, for features that Roadseal does not use. */
const UNUSED_ANDROID_PERMISSIONS = [
  'android.permission.ACCESS_WIFI_STATE',
  'android.permission.ACTIVITY_RECOGNITION',
  'android.permission.DOWNLOAD_WITHOUT_NOTIFICATION',
  'android.permission.READ_APP_BADGE',
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.SYSTEM_ALERT_WINDOW',
  'android.permission.USE_BIOMETRIC',
  'android.permission.USE_FINGERPRINT',
  'android.permission.WRITE_EXTERNAL_STORAGE',
  'com.google.android.c2dm.permission.RECEIVE',
  'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
];

/** Google returns to the iOS app through a URL scheme that is the client id reversed. */
function getGoogleSignInPlugins(): Plugins {
  const clientId = process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID?.trim();
  if (!clientId) return [];
  const iosUrlScheme = clientId.split('.').reverse().join('.');
  return [['@react-native-google-signin/google-signin', { iosUrlScheme }]];
}

const config: ExpoConfig = {
  name: 'Roadseal',
  slug: 'roadseal',
  scheme: 'roadseal',
  version: packageJson.version,
  platforms: ['android', 'ios'],
  orientation: 'default',
  userInterfaceStyle: 'automatic',
  icon: './assets/images/icon.png',
  locales: Object.fromEntries(
    LANGUAGES.map((language) => [language, `./plugins/locales/${language}.json`]),
  ),
  ios: {
    bundleIdentifier: APPLICATION_ID,
    infoPlist: { ...englishTexts.ios, CFBundleAllowMixedLocalizations: true },
  },
  android: {
    package: APPLICATION_ID,
    // A restored database would fork the chain.
    allowBackup: false,
    blockedPermissions: UNUSED_ANDROID_PERMISSIONS,
    adaptiveIcon: {
      foregroundImage: './assets/images/adaptive-icon.png',
      monochromeImage: './assets/images/monochrome-icon.png',
      backgroundColor: PRIMARY_COLOR,
    },
  },
  plugins: [
    './plugins/withoutUnusedCapabilities',
    './plugins/withUpsideDown',
    './modules/segment-recorder/app.plugin',
    'expo-background-task',
    ['expo-build-properties', { android: { minSdkVersion: 29 } }],
    ['expo-camera', { barcodeScannerEnabled: false }],
    ['expo-localization', { supportedLocales: LANGUAGES }],
    [
      'expo-location',
      {
        isAndroidBackgroundLocationEnabled: true,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
      },
    ],
    ['expo-notifications', { icon: './assets/images/notification-icon.png', color: PRIMARY_COLOR }],
    'expo-router',
    ['expo-screen-orientation', { initialOrientation: 'ALL' }],
    // Its backup rules also keep the database and the clips out of a phone-to-phone transfer.
    ['expo-secure-store', { faceIDPermission: false }],
    // The accelerometer needs no permission; only step counting does.
    ['expo-sensors', { motionPermission: false }],
    [
      'expo-splash-screen',
      {
        image: './assets/images/splash-icon.png',
        imageWidth: 120,
        backgroundColor: '#ffffff',
        dark: { backgroundColor: '#0a0b14' },
      },
    ],
    'expo-task-manager',
    '@rnmapbox/maps',
    ...getGoogleSignInPlugins(),
  ],
};

export default config;
