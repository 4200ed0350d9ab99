import type { ExpoConfig } from 'expo/config';

const config: ExpoConfig = {
  name: 'Matchday',
  slug: 'matchday',
  scheme: 'matchday',
  version: '1.0.0',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
};

export default config;
