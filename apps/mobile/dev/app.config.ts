import type { ExpoConfig } from 'expo/config';

/** Expo Go has its own permissions and native settings, so little of the real configuration applies. */
const config: ExpoConfig = {
  name: 'Weather (dev)',
  slug: 'weather-dev',
  platforms: ['ios', 'android', 'web'],
  userInterfaceStyle: 'automatic',
  extra: { supportsRTL: false },
};

export default config;
