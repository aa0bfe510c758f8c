export * from './highlight-matches';
export * from './search-entries';
export * from './search-snippet';
