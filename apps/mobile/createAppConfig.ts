import type { ExpoConfig } from 'expo/config';
import path from 'node:path';
import spanishTexts from './assets/locales/es.json';
import palette from './src/shared/theme/palette.json';

interface AppConfigOptions {
  name: string;
  applicationId: string;
  /** The path of `assets/`, relative to the Expo project. */
  assetsDirectory: string;
  extra?: object;
}

/** Builds the Expo configuration that the production and development builds share. */
export function createAppConfig({
  name,
  applicationId,
  assetsDirectory,
  extra,
}: AppConfigOptions): ExpoConfig {
  const getAssetPath = (fileName: string): string => path.join(assetsDirectory, fileName);
  const googleMapsApiKey = process.env.GOOGLE_MAPS_API_KEY;

  return {
    name,
    slug: 'morocota',
    scheme: 'morocota',
    version: '1.0.0',
    platforms: ['android', 'ios'],
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    icon: getAssetPath('icon.png'),
    locales: { es: getAssetPath('locales/es.json'), en: getAssetPath('locales/en.json') },
    ios: {
      bundleIdentifier: applicationId,
      config: { usesNonExemptEncryption: false },
      infoPlist: { CFBundleAllowMixedLocalizations: true },
    },
    android: {
      package: applicationId,
      // Payment profiles must not leave the phone in a cloud backup.
      allowBackup: false,
      adaptiveIcon: {
        foregroundImage: getAssetPath('adaptive-icon.png'),
        monochromeImage: getAssetPath('monochrome-icon.png'),
        backgroundColor: palette.light.primary,
      },
      config: { googleMaps: { apiKey: googleMapsApiKey } },
      blockedPermissions: [
        'android.permission.READ_EXTERNAL_STORAGE',
        'android.permission.WRITE_EXTERNAL_STORAGE',
        'android.permission.RECORD_AUDIO',
        'android.permission.SYSTEM_ALERT_WINDOW',
      ],
    },
    plugins: [
      ['expo-router', { sitemap: false }],
      ['expo-localization', { supportedLocales: ['es', 'en'] }],
      ['expo-secure-store', { faceIDPermission: false }],
      [
        'expo-splash-screen',
        {
          image: getAssetPath('coin.png'),
          imageWidth: 128,
          backgroundColor: palette.light.primary,
        },
      ],
      [
        'expo-location',
        {
          locationWhenInUsePermission: spanishTexts.ios.NSLocationWhenInUseUsageDescription,
          locationAlwaysAndWhenInUsePermission: false,
          locationAlwaysPermission: false,
          motionUsagePermission: false,
        },
      ],
      [
        'expo-camera',
        {
          cameraPermission: spanishTexts.ios.NSCameraUsageDescription,
          microphonePermission: false,
          recordAudioAndroid: false,
        },
      ],
      [
        'expo-notifications',
        { icon: getAssetPath('notification-icon.png'), color: palette.light.accent },
      ],
      'expo-background-task',
    ],
    extra: { ...extra, hasGoogleMapsApiKey: Boolean(googleMapsApiKey) },
  };
}
