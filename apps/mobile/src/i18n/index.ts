export * from './date-format';
export * from './i18n';
export * from './use-date-format';
