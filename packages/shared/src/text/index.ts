export * from './fold-text';
export * from './graphemes';
