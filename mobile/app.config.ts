import type { ExpoConfig } from 'expo/config';
import { existsSync } from 'node:fs';
import { join } from 'node:path';

const APPLICATION_ID = 'family.alcove.app';
const PAGE_COLOR = '#121212';
const ACCENT_COLOR = '#F2A93B';

function findProjectFile(path: string): string | undefined {
  return existsSync(join(__dirname, path)) ? path : undefined;
}

// Firebase's plugins fail without these files. A build that lacks them sends no crash reports.
const iosFirebaseFile = findProjectFile('./GoogleService-Info.plist');
const androidFirebaseFile = findProjectFile('./google-services.json');
const firebasePlugins =
  iosFirebaseFile || androidFirebaseFile
    ? ['@react-native-firebase/app', '@react-native-firebase/crashlytics']
    : [];

const config: ExpoConfig = {
  name: 'Alcove',
  slug: 'alcove',
  scheme: 'alcove',
  version: '1.0.0',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'dark',
  backgroundColor: PAGE_COLOR,
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: APPLICATION_ID,
    googleServicesFile: iosFirebaseFile,
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      NSLocalNetworkUsageDescription:
        'Alcove connects to your household’s server when it is on your home network.',
    },
  },
  android: {
    package: APPLICATION_ID,
    googleServicesFile: androidFirebaseFile,
    adaptiveIcon: { foregroundImage: './assets/adaptive-icon.png', backgroundColor: ACCENT_COLOR },
    // Expo's template and expo-media-library declare these, and the app never requests them.
    blockedPermissions: [
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.READ_MEDIA_VISUAL_USER_SELECTED',
    ],
  },
  plugins: [
    ...firebasePlugins,
    // Firebase's Swift packages require dynamic linkage.
    ['expo-build-properties', { ios: { useFrameworks: 'dynamic' } }],
    [
      'react-native-ble-plx',
      {
        neverForLocation: true,
        bluetoothAlwaysPermission:
          'Alcove uses Bluetooth to read the pairing code of a nearby frame.',
      },
    ],
    'expo-font',
    'expo-localization',
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-speech-recognition',
      {
        microphonePermission:
          'Alcove listens when you tap the microphone to talk to the assistant.',
        speechRecognitionPermission: 'Alcove turns what you say to the assistant into text.',
      },
    ],
    'expo-sqlite',
    'expo-video',
    'expo-web-browser',
    [
      'expo-image-picker',
      {
        photosPermission: 'Alcove sends the photos and videos that you choose to your frame.',
        cameraPermission: false,
      },
    ],
    [
      'expo-media-library',
      {
        savePhotosPermission: 'Alcove saves the photos that you download to your library.',
        // Saving needs none of Android's permissions to read media.
        granularPermissions: [],
      },
    ],
    '@react-native-community/datetimepicker',
    [
      'expo-splash-screen',
      { image: './assets/splash.png', imageWidth: 160, backgroundColor: PAGE_COLOR },
    ],
  ],
};

export default config;
