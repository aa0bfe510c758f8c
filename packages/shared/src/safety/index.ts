export * from './crisis-lines';
export * from './detect-crisis-language';
