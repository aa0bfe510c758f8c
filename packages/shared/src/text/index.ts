export * from './fold-text';
export * from './graphemes';
export { shortenText } from './text-budget';
