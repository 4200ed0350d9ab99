export * from './drawings';
export * from './kit-colors';
export * from './kit-geometry';
export * from './result-colors';
export * from './tokens';
