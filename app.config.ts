import type { ExpoConfig } from 'expo/config';
import { version } from './package.json';

const isDev = process.env.EXPO_PUBLIC_APP_VARIANT === 'development';
const appId = `app.imagecompressorscanner${isDev ? '.dev' : ''}`;
const label = (name: string): string => (isDev ? `${name} [Dev]` : name);

const cameraPermission =
  'The camera is used to scan paper documents. Scans stay on this device.';
// The system picker never shows this, but iOS demands it of any app that links the photo library.
const photosPermission =
  'Only the photos that you pick are opened, and they stay on this device.';
const savePhotosPermission =
  'Finished photos are added to your library when you choose Save.';

const config: ExpoConfig = {
  name: label('Image Compressor Scanner'),
  slug: 'image-compressor-scanner',
  scheme: isDev ? 'imagecompressordev' : 'imagecompressor',
  version,
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: appId,
    supportsTablet: false,
    infoPlist: {
      CFBundleDisplayName: label('Compressor'),
      ITSAppUsesNonExemptEncryption: false,
    },
  },
  android: {
    package: appId,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      backgroundColor: '#1C4B4F',
    },
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.READ_MEDIA_VISUAL_USER_SELECTED',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
  },
  web: { output: 'single', favicon: './assets/favicon.png' },
  plugins: [
    ['expo-router', { sitemap: false }],
    // Built with Xcode 27, an app without scenes stops at launch.
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    ['expo-dev-client', { addGeneratedScheme: isDev }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash.png',
        imageWidth: 160,
        backgroundColor: '#FFFFFF',
        dark: { image: './assets/splash.png', backgroundColor: '#111111' },
      },
    ],
    [
      'expo-camera',
      {
        cameraPermission,
        microphonePermission: false,
        recordAudioAndroid: false,
        barcodeScannerEnabled: false,
      },
    ],
    [
      'expo-image-picker',
      { cameraPermission, photosPermission, microphonePermission: false },
    ],
    [
      'expo-media-library',
      { photosPermission, savePhotosPermission, granularPermissions: [] },
    ],
    // iOS is left out: its extension needs an App Group and a call that Apple discourages.
    [
      'expo-sharing',
      {
        android: {
          enabled: true,
          singleShareMimeTypes: ['image/*'],
          multipleShareMimeTypes: ['image/*'],
        },
      },
    ],
  ],
  experiments: {
    typedRoutes: true,
    reactCompiler: true,
    baseUrl: process.env.APP_BASE,
  },
};

export default config;
