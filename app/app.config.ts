import type { ExpoConfig } from 'expo/config';

const config: ExpoConfig = {
  name: 'Sticker Trade',
  slug: 'sticker-trade',
  scheme: 'stickertrade',
  version: '0.1.0',
  userInterfaceStyle: 'automatic',
  web: { output: 'single' },
  plugins: [['expo-router', { asyncRoutes: { web: true }, sitemap: false }]],
};

export default config;
