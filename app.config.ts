import type { ExpoConfig } from 'expo/config';

import { version } from './package.json';

const APP_ID = 'app.faultlight';
const BRAND_COLOR = '#9333EA';
const androidGoogleMapsApiKey = process.env.GOOGLE_MAPS_ANDROID_KEY;

const config: ExpoConfig = {
  name: 'Faultlight',
  slug: 'faultlight',
  version,
  platforms: ['ios', 'android'],
  orientation: 'default',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  updates: { enabled: false },
  extra: { hasAndroidMapsKey: Boolean(androidGoogleMapsApiKey) },
  ios: {
    bundleIdentifier: APP_ID,
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
      NSLocationDefaultAccuracyReduced: true,
    },
  },
  android: {
    package: APP_ID,
    // A backup would copy the watch area to the cloud.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/monochrome-icon.png',
      backgroundColor: BRAND_COLOR,
    },
    blockedPermissions: [
      'android.permission.ACCESS_FINE_LOCATION',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'com.google.android.c2dm.permission.RECEIVE',
    ],
  },
  plugins: [
    // Mods run in reverse order, so this plugin must precede expo-notifications.
    './plugins/withoutPushEntitlement',
    ['./plugins/withAsyncStorageSize', { megabytes: 24 }],
    'expo-background-task',
    [
      'expo-location',
      {
        locationWhenInUsePermission:
          'Faultlight uses your approximate location to centre the map and rank events by distance. It is never stored or sent.',
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
      },
    ],
    ['expo-notifications', { icon: './assets/notification-icon.png', color: BRAND_COLOR }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash-icon.png',
        imageWidth: 112,
        backgroundColor: '#FFFFFF',
        dark: { image: './assets/splash-icon.png', backgroundColor: '#09090B' },
      },
    ],
    ['react-native-maps', { androidGoogleMapsApiKey }],
  ],
};

export default config;
