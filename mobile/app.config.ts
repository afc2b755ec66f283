import type { ExpoConfig } from 'expo/config';

const APPLICATION_ID = 'family.alcove.app';
const PAGE_COLOR = '#121212';
const ACCENT_COLOR = '#F2A93B';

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
  ios: { bundleIdentifier: APPLICATION_ID },
  android: {
    package: APPLICATION_ID,
    adaptiveIcon: { foregroundImage: './assets/adaptive-icon.png', backgroundColor: ACCENT_COLOR },
  },
  plugins: [
    'expo-font',
    'expo-localization',
    ['expo-secure-store', { faceIDPermission: false }],
    'expo-sqlite',
    'expo-video',
    [
      'expo-image-picker',
      {
        photosPermission: 'Alcove sends the photos and videos that you choose to your frame.',
        cameraPermission: false,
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
