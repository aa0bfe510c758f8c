export * from './create-review';
export * from './review-period';
export * from './review-readiness';
export * from './review-request';
