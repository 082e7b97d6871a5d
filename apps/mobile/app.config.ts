import type { ExpoConfig } from 'expo/config';

const config: ExpoConfig = {
  name: '农资账本',
  slug: 'farm-supply-books',
  scheme: 'farmbooks',
  version: '1.0.0',
  userInterfaceStyle: 'automatic',
  android: { package: 'app.farmbooks' },
  ios: { bundleIdentifier: 'app.farmbooks', supportsTablet: true },
  web: { output: 'single', lang: 'zh-CN' },
  plugins: [
    // A route that loads on demand could not be opened offline.
    ['expo-router', { asyncRoutes: false }],
    'expo-sqlite',
    'expo-secure-store',
  ],
};

export default config;
