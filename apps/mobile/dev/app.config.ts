import type { ExpoConfig } from 'expo/config';
import productionConfig from '../app.json';

const { name, slug, scheme, version, experiments } = productionConfig.expo;

export default {
  name,
  slug,
  scheme,
  version,
  experiments,
  platforms: ['ios', 'android', 'web'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: '../assets/images/icon.png',
} satisfies ExpoConfig;
