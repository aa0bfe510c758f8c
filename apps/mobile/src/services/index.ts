export type * from './audio';
export type * from './authenticator';
export type * from './reminders';
export type * from './files';
export type * from './billing';
export * from './services';
export type * from './storage';
export type * from './system';
