import type { ExpoConfig } from 'expo/config';

import { description, version } from './package.json';

const APPLICATION_ID = 'app.evenhush';
const BACKGROUND_COLOUR = '#0b0f19';
const MICROPHONE_USAGE_TEXT =
  'Evenhush listens to the room so that the noise can rise over snoring, traffic and voices. ' +
  'Nothing is recorded, and nothing leaves your phone.';

/** Both stores need a higher number for each upload. */
const BUILD_NUMBER = 1;

export const SPLASH_OPTIONS = {
  image: './assets/splash-icon.png',
  imageWidth: 190,
  backgroundColor: BACKGROUND_COLOUR,
};

const config: ExpoConfig = {
  name: 'Evenhush',
  slug: 'evenhush',
  scheme: 'evenhush',
  description,
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'dark',
  backgroundColor: BACKGROUND_COLOUR,
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: APPLICATION_ID,
    buildNumber: String(BUILD_NUMBER),
    config: { usesNonExemptEncryption: false },
    // `pod install` adds the required-reason APIs that each library declares.
    privacyManifests: {
      NSPrivacyTracking: false,
      NSPrivacyTrackingDomains: [],
      NSPrivacyCollectedDataTypes: [],
    },
  },
  android: {
    package: APPLICATION_ID,
    versionCode: BUILD_NUMBER,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/monochrome-icon.png',
      backgroundColor: '#171a4a',
    },
    // Expo's template and expo-file-system declare these.
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ],
  },
  plugins: [
    // The sitemap is a debugging screen that a deep link could open.
    ['expo-router', { sitemap: false }],
    ['expo-splash-screen', SPLASH_OPTIONS],
    ['expo-status-bar', { style: 'light' }],
    // With background playback, expo-audio would declare a second foreground service.
    ['expo-audio', { microphonePermission: MICROPHONE_USAGE_TEXT, enableBackgroundPlayback: false }],
    [
      'react-native-audio-api',
      {
        iosBackgroundMode: true,
        iosMicrophonePermission: MICROPHONE_USAGE_TEXT,
        // This list replaces the plugin's defaults.
        androidPermissions: [
          'android.permission.FOREGROUND_SERVICE',
          'android.permission.FOREGROUND_SERVICE_MEDIA_PLAYBACK',
          'android.permission.FOREGROUND_SERVICE_MICROPHONE',
          'android.permission.RECORD_AUDIO',
        ],
        androidFSTypes: ['mediaPlayback', 'microphone'],
        // The noise continues after the app is swiped out of the recent apps.
        androidFSStopWithTask: false,
        // The app decodes no files. With both options the build downloads no prebuilt binaries.
        disableFFmpeg: true,
        disableStaticExternalLibs: true,
      },
    ],
    // Registers the icon font, which autolinking copies into the app, with iOS.
    '@react-native-vector-icons/ionicons',
    './plugins/withOfflineRelease',
  ],
};

export default config;
