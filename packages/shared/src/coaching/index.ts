export * from './coach-request';
export * from './create-session';
export * from './exact-quotes';
export * from './focus';
export * from './ready-entries';
export * from './recurring-phrases';
export * from './split-reflection';
