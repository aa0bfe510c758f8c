export * from './colors';
export * from './metrics';
export * from './typography';
export * from './use-colors';
export * from './use-compact-layout';
