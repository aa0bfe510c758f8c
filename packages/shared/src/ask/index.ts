export type { SelectedEntry } from './ask-entry';
export * from './ask-request';
export * from './select-entries';
export * from './select-recent-entries';
