export * from '../../../packages/shared/test/diary-builders';
