export * from './costs';
export * from './packs';
