export * from './date-phrases/find-date-phrase';
export * from './day-key';
export * from './on-this-day';
export * from './periods';
export * from './timestamp';
