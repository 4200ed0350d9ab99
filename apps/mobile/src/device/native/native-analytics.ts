import { PostHog, type PostHogOptions } from 'posthog-react-native';
import type { Analytics } from '../analytics';

// An error's message can quote user text, so a crash keeps only its type and stack.
const removeErrorMessages: PostHogOptions['before_send'] = (event) => {
  const exceptions = event?.properties?.$exception_list as { value?: string }[] | undefined;
  exceptions?.forEach((exception) => (exception.value = ''));
  return event;
};

/** Does nothing without `apiKey`. Users are never identified; PostHog sees a random device id. */
export function createNativeAnalytics(
  apiKey: string | undefined,
  host: string | undefined,
): Analytics {
  let client: PostHog | undefined;
  return {
    setEnabled(isEnabled) {
      // Constructing the client makes requests, so a user who opted out never gets one.
      if (isEnabled && apiKey) {
        client ??= new PostHog(apiKey, {
          host,
          captureAppLifecycleEvents: false,
          capturePushNotificationSubscriptions: false,
          disableGeoip: true,
          disableSurveys: true,
          preloadFeatureFlags: false,
          errorTracking: { autocapture: { uncaughtExceptions: true, unhandledRejections: true } },
          before_send: removeErrorMessages,
        });
      }
      void (isEnabled ? client?.optIn() : client?.optOut());
    },
    trackEvent: ({ name, ...properties }) => client?.capture(name, properties),
    reportCrash: (error) => client?.captureException(error),
  };
}
