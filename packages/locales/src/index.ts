export * from './create-i18n';
export * from './format-date';
export * from './format-money';
export * from './ledger-text';
export * from './match-text';
export * as namespaces from './namespaces';
export * from './report-flag-text';
export * from './standings-text';
export * from './timeline-text';
