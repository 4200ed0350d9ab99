export * from './api-context';
export * from './query-client';
export * from './query-hooks';
export * from './use-live-match';
