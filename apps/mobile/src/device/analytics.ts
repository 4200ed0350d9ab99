/** Every event that the app reports. No property may hold a name, an email or user text. */
type AnalyticsEvent =
  | { name: 'signed_in' }
  | { name: 'event_recorded'; eventType: string; source: string }
  | { name: 'sync_failed'; code: string };

/** Each method returns at once. Nothing is sent before `setEnabled(true)`. */
export interface Analytics {
  setEnabled(isEnabled: boolean): void;
  trackEvent(event: AnalyticsEvent): void;
  reportCrash(error: unknown): void;
}
