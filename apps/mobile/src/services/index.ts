export type * from './audio';
export * from './services';
export type * from './storage';
export type * from './system';
