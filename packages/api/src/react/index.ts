export * from './api-context';
export * from './query-client';
export * from './query-hooks';
export * from './use-live-match';
export * from './use-now';
export * from './use-resend-countdown';
