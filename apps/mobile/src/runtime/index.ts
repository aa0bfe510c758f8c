export * from './describe-call-error';
export * from './open-runtime';
export { createRecordQuery } from './record-queries';
export * from './runtime-context';
export * from './use-app-state';
export * from './use-current-day-key';
export * from './use-network';
export * from './use-records';
export * from './use-settings';
