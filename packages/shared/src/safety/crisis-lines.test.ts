import { expect, test } from 'vitest';

import { findCrisisLine } from './crisis-lines';

test('finds the line of a region code in either case', () => {
  expect(findCrisisLine('es')).toMatchObject({ regionCode: 'ES', phoneNumber: '024' });
});

test.each(['AQ', 'constructor', '', null])('finds no line for the region code %j', (regionCode) => {
  expect(findCrisisLine(regionCode)).toBeNull();
});
