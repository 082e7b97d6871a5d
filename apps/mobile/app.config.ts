import type { ExpoConfig } from 'expo/config';

const APPLICATION_ID = process.env.APPLICATION_ID ?? 'app.farmbooks';
const BRAND_COLOR = '#14573F';

// The bundler inlines this address. A phone has no page origin to fall back on.
if (
  process.env.EAS_BUILD_PROFILE === 'production' &&
  !process.env.EXPO_PUBLIC_API_URL?.startsWith('https://')
) {
  throw new Error('Set EXPO_PUBLIC_API_URL to the https:// address of the server.');
}

const config: ExpoConfig = {
  name: '农资账本',
  slug: 'farm-supply-books',
  scheme: 'farmbooks',
  version: '1.0.0',
  icon: './assets/icon.png',
  userInterfaceStyle: 'automatic',
  android: {
    package: APPLICATION_ID,
    adaptiveIcon: { foregroundImage: './assets/icon-foreground.png', backgroundColor: BRAND_COLOR },
    // A restored copy on a second phone would share this one's till number and outbox.
    allowBackup: false,
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.VIBRATE',
    ],
  },
  ios: {
    bundleIdentifier: APPLICATION_ID,
    supportsTablet: true,
    infoPlist: { CFBundleDevelopmentRegion: 'zh_CN', CFBundleLocalizations: ['zh_CN', 'en'] },
  },
  web: {
    output: 'single',
    lang: 'zh-CN',
    themeColor: BRAND_COLOR,
    favicon: './public/icon-192.png',
  },
  plugins: [
    // A route that loads on demand could not be opened offline.
    ['expo-router', { asyncRoutes: false, sitemap: false }],
    'expo-sqlite',
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-camera',
      {
        cameraPermission: '用相机扫描商品条码和农药追溯码。The camera scans product barcodes.',
        microphonePermission: false,
        recordAudioAndroid: false,
      },
    ],
  ],
};

export default config;
