export * from './fold-for-matching';
export * from './graphemes';
export { shortenText } from './text-budget';
