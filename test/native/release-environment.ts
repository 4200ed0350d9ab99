export const RELEASE_ENVIRONMENT = {
  APP_ID: 'org.league.check',
  EXPO_PUBLIC_SERVER_URL: 'https://league.example',
};
