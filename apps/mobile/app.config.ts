import type { Hotlines } from '@insurance/domain/hotlines';
import { palettes } from '@insurance/tokens';
import type { ExpoConfig } from 'expo/config';
import { readFileSync } from 'node:fs';

const { light, dark } = palettes;
const applicationId = 'example.lindenhof.service';
const faceIDPermission = 'Entsperren Sie die App mit Face ID. / Unlock the app with Face ID.';

/** From the server's own settings file, so that a phone knows them before it has ever been online. */
function hotlines() {
  const file = process.env.INSURER_CONFIG;
  if (!file) return undefined;
  const settings = JSON.parse(new TextDecoder().decode(readFileSync(file))) as {
    hotlines?: Hotlines;
  };
  if (!settings.hotlines?.assistance) throw new Error(`${file} has no hotlines.assistance`);
  return settings.hotlines;
}

const config: ExpoConfig = {
  name: 'Lindenhof',
  slug: 'insurance-customer-service',
  version: '0.1.0',
  scheme: 'insurance-service',
  icon: './assets/icon.png',
  userInterfaceStyle: 'automatic',
  ios: { bundleIdentifier: applicationId, supportsTablet: true },
  android: {
    package: applicationId,
    allowBackup: false,
    googleServicesFile: process.env.GOOGLE_SERVICES_JSON,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: light.brand,
    },
    blockedPermissions: [
      'android.permission.READ_MEDIA_IMAGES',
      'android.permission.SYSTEM_ALERT_WINDOW',
      // The PDF viewer's helper library asks for it, for downloads that this app never gives it.
      'android.permission.DOWNLOAD_WITHOUT_NOTIFICATION',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ],
  },
  web: { favicon: './assets/favicon.png', output: 'single' },
  extra: { hotlines: hotlines() },
  experiments: { reactCompiler: true },
  plugins: [
    [
      'expo-image-picker',
      {
        cameraPermission: 'Fotografieren Sie Schäden und Belege. / Photograph damage and receipts.',
        photosPermission: 'Hängen Sie Fotos an. / Attach photos.',
        microphonePermission: false,
      },
    ],
    ['expo-localization', { supportedLocales: ['de', 'en'] }],
    [
      'expo-location',
      {
        locationWhenInUsePermission:
          'So findet die Pannenhilfe Sie. / So that roadside help can find you.',
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        locationFullAccuracyPermission: false,
        motionUsagePermission: false,
      },
    ],
    ['expo-notifications', { icon: './assets/notification-icon.png', color: light.brand }],
    ['expo-local-authentication', { faceIDPermission }],
    ['expo-secure-store', { faceIDPermission, configureAndroidBackup: false }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash.png',
        imageWidth: 120,
        backgroundColor: light.background,
        dark: { image: './assets/splash-dark.png', backgroundColor: dark.background },
      },
    ],
  ],
};

export default config;
