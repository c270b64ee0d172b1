import type { ExpoConfig } from 'expo/config';

const {
  EXPO_PUBLIC_SERVER_URL: serverUrl = '',
  EXPO_PUBLIC_PINS: pins = '',
  INTRAY_APP_ID: id = 'org.example.intray',
  INTRAY_UNPINNED,
} = process.env as Record<string, string | undefined>;

// Every build is a release unless it says otherwise. The second pin is the way out if a key is lost.
if (
  !INTRAY_UNPINNED &&
  !(serverUrl.startsWith('https://') && /^[\w+/]{43}=(,[\w+/]{43}=)+$/.test(pins))
) {
  throw new Error(
    'A release needs EXPO_PUBLIC_SERVER_URL with https, and two or more EXPO_PUBLIC_PINS. See docs/phone-app.md.',
  );
}

const hosts = serverUrl.startsWith('https://') ? [new URL(serverUrl).hostname] : [];
const backgroundColor = '#0f766e';

const config: ExpoConfig = {
  name: 'Intray',
  slug: 'intray',
  version: '1.0.0',
  scheme: 'intray',
  icon: './assets/icon.png',
  userInterfaceStyle: 'automatic',
  platforms: ['ios', 'android', 'web'],
  locales: { de: './assets/permissions.de.json' },
  ios: {
    bundleIdentifier: id,
    supportsTablet: true,
    associatedDomains: hosts.map((host) => `applinks:${host}`),
  },
  android: {
    package: id,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/mark.png',
      monochromeImage: './assets/mark.png',
      backgroundColor,
    },
    intentFilters: hosts.map((host) => ({
      action: 'VIEW',
      autoVerify: true,
      category: ['BROWSABLE', 'DEFAULT'],
      data: [{ scheme: 'https', host, pathPrefix: '/f/' }],
    })),
  },
  web: { bundler: 'metro', output: 'single' },
  plugins: [
    ['expo-splash-screen', { image: './assets/mark.png', imageWidth: 240, backgroundColor }],
    [
      'expo-image-picker',
      {
        cameraPermission: 'Intray uses the camera when you add a photo to a form.',
        photosPermission: 'Intray opens your photos when you add one to a form.',
        microphonePermission: false,
      },
    ],
    ['expo-localization', { supportedLocales: ['en', 'de'] }],
    'expo-secure-store',
    'expo-sqlite',
  ],
};

export default config;
