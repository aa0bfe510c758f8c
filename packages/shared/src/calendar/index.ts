export * from './day-key';
export * from './periods';
export * from './timestamp';
