import type { ExpoConfig } from 'expo/config';

import { version } from './package.json';
import permissionTexts from './src/i18n/permissionTexts.json';

const BRAND_COLOR = '#312e81';
const APPLICATION_ID = 'app.emberlog';

const isRelease =
  process.env.NODE_ENV === 'production' ||
  ['preview', 'production'].includes(process.env.EAS_BUILD_PROFILE ?? '');
const apiUrl = process.env.EXPO_PUBLIC_API_URL ?? '';
if (isRelease && !/^https:\/\/[^\s/]+/.test(apiUrl)) {
  throw new Error(
    `A release build needs an https:// address in EXPO_PUBLIC_API_URL; got "${apiUrl}"`,
  );
}

function describeCollectedData(type: string, purpose: string, isLinkedToUser: boolean) {
  return {
    NSPrivacyCollectedDataType: `NSPrivacyCollectedDataType${type}`,
    NSPrivacyCollectedDataTypePurposes: [`NSPrivacyCollectedDataTypePurpose${purpose}`],
    NSPrivacyCollectedDataTypeLinked: isLinkedToUser,
    NSPrivacyCollectedDataTypeTracking: false,
  };
}

function describeAccessedApi(category: string, reasonCode: string) {
  return {
    NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${category}`,
    NSPrivacyAccessedAPITypeReasons: [reasonCode],
  };
}

const englishTexts = permissionTexts.en.ios;

const config: ExpoConfig = {
  name: 'Emberlog',
  slug: 'emberlog',
  scheme: 'emberlog',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  locales: permissionTexts,
  ios: {
    bundleIdentifier: APPLICATION_ID,
    config: { usesNonExemptEncryption: false },
    infoPlist: englishTexts,
    privacyManifests: {
      NSPrivacyTracking: false,
      // All of these leave the phone only after sign-in.
      NSPrivacyCollectedDataTypes: [
        describeCollectedData('EmailAddress', 'AppFunctionality', true),
        describeCollectedData('UserID', 'AppFunctionality', true),
        describeCollectedData('OtherFinancialInfo', 'AppFunctionality', true),
        describeCollectedData('OtherUserContent', 'AppFunctionality', true),
        describeCollectedData('ProductInteraction', 'Analytics', false),
        describeCollectedData('CrashData', 'AppFunctionality', false),
      ],
      // React Native and the Expo modules use these.
      NSPrivacyAccessedAPITypes: [
        describeAccessedApi('UserDefaults', 'CA92.1'),
        describeAccessedApi('FileTimestamp', 'C617.1'),
        describeAccessedApi('DiskSpace', 'E174.1'),
        describeAccessedApi('SystemBootTime', '35F9.1'),
      ],
    },
  },
  android: {
    package: APPLICATION_ID,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/monochrome-icon.png',
      backgroundColor: BRAND_COLOR,
    },
    // The template and the libraries declare these for features that the app does not use.
    blockedPermissions: [
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.READ_MEDIA_IMAGES',
      'android.permission.MODIFY_AUDIO_SETTINGS',
      'android.permission.ACCESS_WIFI_STATE',
    ],
  },
  plugins: [
    'expo-router',
    'expo-sqlite',
    'expo-secure-store',
    'expo-local-authentication',
    'expo-speech-recognition',
    '@react-native-community/datetimepicker',
    ['expo-audio', { enableBackgroundPlayback: false }],
    ['expo-localization', { supportedLocales: Object.keys(permissionTexts) }],
    [
      'expo-splash-screen',
      { image: './assets/splash-icon.png', imageWidth: 120, backgroundColor: BRAND_COLOR },
    ],
  ],
};

export default config;
