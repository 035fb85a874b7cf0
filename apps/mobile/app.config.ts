import type { ExpoConfig } from 'expo/config';
import ar from './locales/native/ar.json';
import en from './locales/native/en.json';
import ur from './locales/native/ur.json';
import { version } from './package.json';

const COBALT = '#1238A8';
const APP_ID = process.env.APP_ID ?? 'com.fieldorderbooking.app';
/** The server knows this address, so it stays the same under any app id. */
const SIGN_IN_REDIRECT = 'com.fieldorderbooking.app:/callback';
const WHATSAPP_PACKAGES = ['com.whatsapp', 'com.whatsapp.w4b'];
const texts = en.ios;

const config: ExpoConfig = {
  name: 'Field Orders',
  slug: 'field-order-booking',
  version,
  // Not the sign-in's scheme: Android would ask the user which of two activities is to open it.
  scheme: 'fieldorders',
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  locales: { en, ur, ar },
  ios: {
    bundleIdentifier: APP_ID,
    infoPlist: {
      CFBundleAllowMixedLocalizations: true,
      LSApplicationQueriesSchemes: ['whatsapp'],
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
    },
  },
  android: {
    package: APP_ID,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/mark.png',
      monochromeImage: './assets/mark-plain.png',
      backgroundColor: COBALT,
    },
    // Asked for by the template or by a library, and not used by this app.
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.WRITE_CONTACTS',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ],
  },
  web: { name: 'Field Order Booking', output: 'single' },
  experiments: { baseUrl: process.env.WEB_BASE_URL },
  plugins: [
    './plugins/no-backup.js',
    'expo-background-task',
    'expo-mail-composer',
    ['expo-build-properties', { android: { manifestQueries: { package: WHATSAPP_PACKAGES } } }],
    [
      'expo-camera',
      {
        cameraPermission: texts.NSCameraUsageDescription,
        microphonePermission: false,
        recordAudioAndroid: false,
      },
    ],
    ['expo-contacts', { contactsPermission: texts.NSContactsUsageDescription }],
    ['expo-localization', { supportedLocales: { ios: ['en', 'ur', 'ar'] } }],
    [
      'expo-location',
      {
        locationWhenInUsePermission: texts.NSLocationWhenInUseUsageDescription,
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
      },
    ],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-splash-screen',
      { image: './assets/mark.png', imageWidth: 240, backgroundColor: COBALT },
    ],
    ['react-native-app-auth', { redirectUrls: [SIGN_IN_REDIRECT] }],
    [
      'react-native-ble-manager',
      {
        neverForLocation: true,
        bluetoothAlwaysPermission: texts.NSBluetoothAlwaysUsageDescription,
      },
    ],
  ],
};

export default config;
