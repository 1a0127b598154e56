import type { ExpoConfig } from 'expo/config';
import phoneApp from '@sticker-trade/core/accounts/phone-app.json';

const PITCH = '#0B4A2B';

const appId = process.env.APP_ID ?? phoneApp.id;
const projectId = process.env.EAS_PROJECT_ID;
const serverUrl = process.env.EXPO_PUBLIC_SERVER_URL;
const server = serverUrl ? new URL(serverUrl) : undefined;
/** Passkeys and links that open the app both need a domain with a certificate. */
const domain = server?.protocol === 'https:' ? server.hostname : undefined;

if (process.env.EAS_BUILD_PROFILE && !server) {
  throw new Error('Set EXPO_PUBLIC_SERVER_URL to the address of the server that this build uses.');
}

const PERMISSION_TEXTS = {
  en: {
    NSCameraUsageDescription:
      "To scan stickers, photograph them for a chat or a listing, and read another collector's code.",
    NSPhotoLibraryUsageDescription: 'To scan or send a photo of your stickers that you choose.',
  },
  es: {
    NSCameraUsageDescription:
      'Para escanear estampas, fotografiarlas para un chat o un anuncio y leer el código de otro coleccionista.',
    NSPhotoLibraryUsageDescription: 'Para escanear o enviar la foto de tus estampas que tú elijas.',
  },
};

const config: ExpoConfig = {
  name: 'Sticker Trade',
  slug: 'sticker-trade',
  scheme: 'stickertrade',
  version: '0.1.0',
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  locales: { en: { ios: PERMISSION_TEXTS.en }, es: { ios: PERMISSION_TEXTS.es } },
  ios: {
    bundleIdentifier: appId,
    supportsTablet: true,
    associatedDomains: domain ? [`applinks:${domain}`, `webcredentials:${domain}`] : undefined,
    config: { usesNonExemptEncryption: false },
    infoPlist: PERMISSION_TEXTS.en,
  },
  android: {
    package: appId,
    googleServicesFile: process.env.GOOGLE_SERVICES_JSON,
    adaptiveIcon: {
      foregroundImage: './assets/mark.png',
      monochromeImage: './assets/silhouette.png',
      backgroundColor: PITCH,
    },
    // Libraries and the template ask for these. The system's pickers need none of them.
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
    intentFilters: domain
      ? [
          {
            action: 'VIEW',
            autoVerify: true,
            category: ['BROWSABLE', 'DEFAULT'],
            data: phoneApp.linkedPaths.map((pathPrefix) => ({
              scheme: 'https',
              host: domain,
              pathPrefix,
            })),
          },
        ]
      : undefined,
  },
  web: { output: 'single' },
  plugins: [
    ['expo-router', { asyncRoutes: { web: true }, sitemap: false }],
    ['expo-splash-screen', { image: './assets/mark.png', imageWidth: 220, backgroundColor: PITCH }],
    ['expo-localization', { supportedLocales: Object.keys(PERMISSION_TEXTS) }],
    ['expo-camera', { microphonePermission: false, recordAudioAndroid: false }],
    ['expo-image-picker', { microphonePermission: false }],
    ['expo-secure-store', { faceIDPermission: false }],
    ['expo-notifications', { icon: './assets/notification.png', color: PITCH }],
    [
      'expo-build-properties',
      {
        android: { usesCleartextTraffic: server?.protocol === 'http:' },
        // Without scenes, an app built with Xcode 27 stops at launch.
        ios: { enableSceneSupport: true },
      },
    ],
  ],
  extra: projectId ? { eas: { projectId } } : undefined,
};

export default config;
