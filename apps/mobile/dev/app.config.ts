import type { ExpoConfig } from 'expo/config';
import productionConfig from '../app.json';

const { name, slug, scheme, version } = productionConfig.expo;

export default {
  name,
  slug,
  scheme,
  version,
  platforms: ['ios', 'android', 'web'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: '../assets/images/icon.png',
} satisfies ExpoConfig;
