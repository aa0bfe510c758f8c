import { expect, test } from 'vitest';

import { findPackByProductId } from './packs';

test('finds a pack by its store product id', () => {
  expect(findPackByProductId('credits_150')?.id).toBe('medium');
});

test('finds no pack for an unknown product', () => {
  expect(findPackByProductId('credits_1500')).toBeUndefined();
});
