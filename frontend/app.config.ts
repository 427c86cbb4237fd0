import type { ExpoConfig } from 'expo/config';
import firebaseFiles from './plugins/firebaseFiles';

const APP_ID = process.env.APP_ID ?? 'tc.fooddelivery.management';
const BRAND = '#ab1e24';
const PAGE = '#fff3f4';
const FACE_ID_REASON = 'Face ID unlocks the administrator screens.';

function collected(kind: string) {
  return {
    NSPrivacyCollectedDataType: `NSPrivacyCollectedDataType${kind}`,
    NSPrivacyCollectedDataTypeLinked: true,
    NSPrivacyCollectedDataTypeTracking: false,
    NSPrivacyCollectedDataTypePurposes: [
      'NSPrivacyCollectedDataTypePurposeAppFunctionality',
    ],
  };
}

function accessed(category: string, reason: string) {
  return {
    NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${category}`,
    NSPrivacyAccessedAPITypeReasons: [reason],
  };
}

const config: ExpoConfig = {
  name: 'Island Delivery',
  slug: 'food-delivery-management',
  scheme: 'islanddelivery',
  version: '1.0.0',
  orientation: 'default',
  userInterfaceStyle: 'light',
  backgroundColor: PAGE,
  icon: './assets/images/icon.png',
  ios: {
    bundleIdentifier: APP_ID,
    supportsTablet: true,
    googleServicesFile: firebaseFiles.ios,
    config: { usesNonExemptEncryption: false },
    entitlements: {
      'com.apple.developer.usernotifications.time-sensitive': true,
    },
    privacyManifests: {
      NSPrivacyTracking: false,
      NSPrivacyCollectedDataTypes: [
        'Name',
        'EmailAddress',
        'PhoneNumber',
        'PhysicalAddress',
        'UserID',
        'DeviceID',
        'PhotosorVideos',
        'EmailsOrTextMessages',
        'CustomerSupport',
        ...(firebaseFiles.ios ? ['CrashData'] : []),
      ].map(collected),
      NSPrivacyAccessedAPITypes: [
        accessed('UserDefaults', 'CA92.1'),
        accessed('FileTimestamp', 'C617.1'),
        accessed('SystemBootTime', '35F9.1'),
      ],
    },
  },
  android: {
    package: APP_ID,
    googleServicesFile: firebaseFiles.android,
    // The cached lists hold customers' names and messages.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/images/adaptive-icon.png',
      monochromeImage: './assets/images/adaptive-icon.png',
      backgroundColor: BRAND,
    },
    blockedPermissions: [
      'android.permission.RECORD_AUDIO',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
  },
  web: {
    output: 'single',
    bundler: 'metro',
    themeColor: BRAND,
    description:
      'Orders, menus and hours for food delivery vendors and administrators in the Turks and Caicos Islands',
  },
  extra: {
    crashReports: {
      android: Boolean(firebaseFiles.android),
      ios: Boolean(firebaseFiles.ios),
    },
  },
  plugins: [
    './plugins/withoutRemotePush',
    './plugins/withCrashlytics',
    ['expo-router', { root: './src/app' }],
    [
      'expo-notifications',
      {
        icon: './assets/images/notification-icon.png',
        color: BRAND,
        sounds: [
          './assets/sounds/new_order.wav',
          './assets/sounds/cancelled.wav',
          './assets/sounds/warning.wav',
        ],
      },
    ],
    [
      'react-native-notify-kit',
      {
        android: {
          foregroundService: {
            types: ['specialUse'],
            specialUseSubtype:
              'Keeps a restaurant connected to its order server, so that new orders ring while the screen is off.',
          },
        },
      },
    ],
    [
      'expo-audio',
      {
        microphonePermission: false,
        recordAudioAndroid: false,
        enableBackgroundPlayback: false,
      },
    ],
    [
      'expo-image-picker',
      {
        microphonePermission: false,
        cameraPermission:
          'The camera takes photos of your dishes, your logo and your documents, and photos for chats.',
        photosPermission:
          'You choose photos of your dishes, your logo and your documents, and photos for chats.',
      },
    ],
    ['expo-local-authentication', { faceIDPermission: FACE_ID_REASON }],
    ['expo-secure-store', { faceIDPermission: FACE_ID_REASON }],
    ['expo-localization', { supportedLocales: ['en', 'es'] }],
    [
      'expo-splash-screen',
      {
        image: './assets/images/splash.png',
        imageWidth: 160,
        backgroundColor: PAGE,
      },
    ],
    [
      'expo-build-properties',
      {
        android: {
          usesCleartextTraffic:
            process.env.EXPO_PUBLIC_SERVER_URL?.startsWith('http://') ?? false,
        },
        ios: firebaseFiles.ios ? { useFrameworks: 'dynamic' } : {},
      },
    ],
  ],
};

export default config;
