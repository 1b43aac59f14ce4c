import type { ExpoConfig } from 'expo/config';
import { version } from './package.json';
import { firebaseFiles } from './plugins/firebaseFiles';

const appId = process.env.GIFTCARDS_APP_ID || 'com.example.giftcards';
const serverAddress = process.env.EXPO_PUBLIC_API_URL;

if (serverAddress && !/^https?:\/\/[^\s/]/.test(serverAddress)) {
  throw new Error(
    `EXPO_PUBLIC_API_URL must start with https:// or http://, not "${serverAddress}"`,
  );
}

const crashReports: ExpoConfig['plugins'] = [
  // Firebase's pods need static frameworks, which its Swift packages do not support.
  ['@react-native-firebase/app', { ios: { disableSPM: true } }],
  '@react-native-firebase/crashlytics',
];
const reportsCrashes = Boolean(firebaseFiles.android || firebaseFiles.ios);

const config: ExpoConfig = {
  name: 'Gift Cards',
  slug: 'gift-card-processing',
  scheme: 'giftcards',
  version,
  orientation: 'default',
  userInterfaceStyle: 'light',
  icon: './assets/icons/app.png',
  ios: {
    bundleIdentifier: appId,
    supportsTablet: true,
    googleServicesFile: firebaseFiles.ios,
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      NSLocalNetworkUsageDescription: "The gift card server may be on the store's own network.",
    },
  },
  android: {
    package: appId,
    googleServicesFile: firebaseFiles.android,
    adaptiveIcon: {
      foregroundImage: './assets/icons/android-foreground.png',
      monochromeImage: './assets/icons/android-foreground.png',
      backgroundColor: '#EB592E',
    },
    // A restored copy would carry one tablet's cache and unsettled request to another.
    allowBackup: false,
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.RECORD_AUDIO',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
  },
  web: { bundler: 'metro', output: 'single', favicon: './assets/icons/favicon.png' },
  plugins: [
    'expo-router',
    [
      'expo-splash-screen',
      { image: './assets/icons/splash.png', imageWidth: 160, backgroundColor: '#FFFFFF' },
    ],
    [
      'expo-camera',
      {
        cameraPermission: 'The camera reads the barcode on gift and loyalty cards.',
        microphonePermission: false,
        recordAudioAndroid: false,
      },
    ],
    [
      'expo-audio',
      { microphonePermission: false, recordAudioAndroid: false, enableBackgroundPlayback: false },
    ],
    ['expo-secure-store', { faceIDPermission: false }],
    './plugins/withKeyboardReaders',
    './plugins/withAddressWarning',
    ...(reportsCrashes ? crashReports : []),
    [
      'expo-build-properties',
      // Built with Xcode 27, an app without scenes stops at launch.
      { ios: { enableSceneSupport: true, ...(reportsCrashes && { useFrameworks: 'static' }) } },
    ],
  ],
  experiments: { baseUrl: '/app', reactCompiler: true },
};

export default config;
