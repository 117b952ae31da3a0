const path = require('node:path');
const { version } = require('./package.json');
const palette = require('./src/constants/palette.json');

const googleServicesFile = process.env.GOOGLE_SERVICES_JSON || undefined;

/** Other workspaces build on this config, so its paths must hold from beside it too. */
const own = (file) => path.posix.join('../drywake-mobile', file);
const mark = own('assets/mark.png');

module.exports = {
  name: 'Drywake',
  slug: 'drywake',
  scheme: 'drywake',
  version,
  platforms: ['android'],
  orientation: 'default',
  userInterfaceStyle: 'automatic',
  icon: own('assets/icon.png'),
  android: {
    package: 'app.drywake.mobile',
    versionCode: 1,
    googleServicesFile,
    // Heart rate is health data, and it leaves the phone only when the paddler signs in.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: mark,
      monochromeImage: mark,
      backgroundColor: palette.light.brand,
    },
    blockedPermissions: [
      'SYSTEM_ALERT_WINDOW',
      'READ_EXTERNAL_STORAGE',
      'WRITE_EXTERNAL_STORAGE',
      'RECORD_AUDIO',
      // Gradle merges these in from netinfo and androidx.biometric, for features the app does not call.
      'ACCESS_WIFI_STATE',
      'USE_BIOMETRIC',
      'USE_FINGERPRINT',
    ].map((name) => `android.permission.${name}`),
  },
  web: { output: 'single', favicon: own('assets/favicon.png') },
  plugins: [
    ['expo-router', { sitemap: false }],
    'expo-font',
    'expo-secure-store',
    [
      'expo-splash-screen',
      {
        image: mark,
        imageWidth: 220,
        backgroundColor: palette.light.brand,
        dark: { backgroundColor: palette.dark.page },
      },
    ],
    [
      'expo-audio',
      { microphonePermission: false, recordAudioAndroid: false, enableBackgroundPlayback: false },
    ],
    ['react-native-ble-plx', { neverForLocation: true }],
    own('plugins/withRecordingService.cjs'),
    own('plugins/withStorageCap.cjs'),
    ...(googleServicesFile
      ? ['@react-native-firebase/app', '@react-native-firebase/crashlytics']
      : []),
  ],
};
