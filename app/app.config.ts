import type { ExpoConfig } from 'expo/config';
import { firebaseFiles } from './firebase-files';

const appId = process.env.APP_ID ?? 'app.weddingcompanion';
const serverUrl = process.env.EXPO_PUBLIC_SERVER_URL;
const linkHost = serverUrl?.startsWith('https://') ? new URL(serverUrl).host : undefined;
const mapsKey = process.env.GOOGLE_MAPS_ANDROID_KEY;

const hasFirebase = firebaseFiles !== undefined;
/** Firebase's iOS libraries link as static frameworks only when CocoaPods, not Swift's package manager, supplies them. */
const firebasePlugins: ExpoConfig['plugins'] = [
  ['@react-native-firebase/app', { ios: { disableSPM: true } }],
  '@react-native-firebase/crashlytics',
  ['expo-build-properties', { ios: { useFrameworks: 'static', forceStaticLinking: ['RNFBApp', 'RNFBCrashlytics'] } }],
];

const cameraPermission = 'The camera scans invite and check-in codes, and takes photos for Moments.';
const microphonePermission = 'The microphone records the sound of videos that you take for Moments.';

const config: ExpoConfig = {
  name: 'Wedding Companion',
  slug: 'wedding-companion',
  scheme: 'weddingcompanion',
  platforms: ['android', 'ios'],
  version: '0.1.0',
  orientation: 'portrait',
  userInterfaceStyle: 'light',
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: appId,
    associatedDomains: linkHost ? [`applinks:${linkHost}`] : [],
    googleServicesFile: firebaseFiles?.ios,
    infoPlist: { CFBundleLocalizations: ['en', 'hi'] },
  },
  android: {
    package: appId,
    adaptiveIcon: {
      foregroundImage: './assets/icon-foreground.png',
      backgroundImage: './assets/icon-background.png',
    },
    googleServicesFile: firebaseFiles?.android,
    blockedPermissions: ['android.permission.WRITE_CONTACTS', 'android.permission.SYSTEM_ALERT_WINDOW'],
    intentFilters: linkHost
      ? [
          {
            action: 'VIEW',
            autoVerify: true,
            category: ['BROWSABLE', 'DEFAULT'],
            data: [{ scheme: 'https', host: linkHost, pathPrefix: '/i/' }],
          },
        ]
      : [],
  },
  extra: { hasMapsKey: Boolean(mapsKey), hasFirebase },
  plugins: [
    // First, or react-native-share's plugin would reset their build properties.
    ...(hasFirebase ? firebasePlugins : []),
    'expo-font',
    'expo-localization',
    'expo-notifications',
    ['expo-secure-store', { faceIDPermission: false }],
    'expo-video',
    'react-native-compressor',
    ['expo-splash-screen', { image: './assets/splash.png', imageWidth: 200, backgroundColor: '#FAF4F2' }],
    ['expo-camera', { cameraPermission, microphonePermission }],
    ['expo-contacts', { contactsPermission: 'Contacts that you pick are added to your guest list.' }],
    [
      'expo-image-picker',
      {
        cameraPermission,
        microphonePermission,
        photosPermission: 'Photos and videos that you pick are shared with the wedding.',
      },
    ],
    ['react-native-maps', { androidGoogleMapsApiKey: mapsKey }],
    ['react-native-share', { ios: ['whatsapp'], android: ['com.whatsapp', 'com.whatsapp.w4b'] }],
  ],
};

export default config;
