import type { ExpoConfig } from 'expo/config';

const config: ExpoConfig = {
  name: 'Gift Cards',
  slug: 'gift-card-processing',
  scheme: 'giftcards',
  version: '1.0.0',
  orientation: 'default',
  userInterfaceStyle: 'light',
  ios: { supportsTablet: true },
  web: { bundler: 'metro', output: 'single' },
  plugins: ['expo-router'],
  experiments: { baseUrl: '/app' },
};

export default config;
