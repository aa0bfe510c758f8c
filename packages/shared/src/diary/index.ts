export * from './compare-entries';
export * from './limits';
export * from './profile';
export * from './records';
export * from './source-entries';
