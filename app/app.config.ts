import type { ExpoConfig } from 'expo/config';

const config: ExpoConfig = {
  name: 'Intray',
  slug: 'intray',
  scheme: 'intray',
  userInterfaceStyle: 'automatic',
  platforms: ['ios', 'android', 'web'],
  ios: { supportsTablet: true },
  web: { bundler: 'metro', output: 'single' },
};

export default config;
