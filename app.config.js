const { version } = require('./package.json');

const PAPER = '#f5f3ee';
const INK = '#1b4f72';

/** @type {import('expo/config').ExpoConfig} */
module.exports = {
  name: 'Rokor',
  slug: 'rokor',
  version,
  platforms: ['android', 'ios'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  backgroundColor: PAPER,
  icon: './assets/icon.png',
  locales: { bn: './assets/locales/bn.json' },
  ios: {
    bundleIdentifier: 'app.rokor.cashbook',
    infoPlist: { CFBundleAllowMixedLocalizations: true },
  },
  android: {
    package: 'app.rokor.cashbook',
    // A backup would bring the encrypted book back without its key.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: INK,
    },
    // Libraries and the template ask for these, and Rokor uses none of them.
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.USE_BIOMETRIC',
      'android.permission.USE_FINGERPRINT',
    ],
  },
  plugins: [
    './plugins/withLargeAsyncStorage',
    ['expo-secure-store', { faceIDPermission: false }],
    ['expo-localization', { supportedLocales: ['en', 'bn'] }],
    [
      'expo-location',
      {
        locationWhenInUsePermission: 'Rokor uses your location only when you pin a shop.',
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
        // expo-location always links the motion API, and Apple rejects a build that has no text for it.
        motionUsagePermission: 'Rokor does not read your motion activity.',
      },
    ],
    [
      'expo-splash-screen',
      {
        image: './assets/mark.png',
        imageWidth: 112,
        backgroundColor: PAPER,
        dark: { image: './assets/mark.png', backgroundColor: '#17191e' },
      },
    ],
  ],
};
