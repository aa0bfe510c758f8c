import { randomUUID } from 'node:crypto';

import fc from 'fast-check';
import { expect, test } from 'vitest';

import { countStatuses } from '../../test/client';
import { startRelay } from '../../test/relay';
import { buildAskRequest, buildCoachRequest, buildReviewRequest } from '../../test/requests';

/** A call's index is also its idempotency key, so drawing an index twice is a retry. */
const CALLS = [
  { path: '/v1/ask', body: buildAskRequest(), cost: 1 },
  { path: '/v1/coach', body: buildCoachRequest(), cost: 3 },
  { path: '/v1/review', body: buildReviewRequest('Rain.', 'week'), cost: 5 },
  ...Array(6).fill({ path: '/v1/review', body: buildReviewRequest('Rain.', 'month'), cost: 10 }),
];
const DELIVERIES_PER_CHARGE = 4;

const purchaseArbitrary = fc.record({ receiptIndex: fc.nat(1) });
const callArbitrary = fc.record({
  callIndex: fc.nat(CALLS.length - 1),
  concurrency: fc.integer({ min: 1, max: 3 }),
  scenario: fc.constantFrom('success', 'success', 'success', 'serverError', 'refusal', 'malformed'),
});
const stepsArbitrary = fc.array(
  fc.oneof({ arbitrary: purchaseArbitrary, weight: 1 }, { arbitrary: callArbitrary, weight: 6 }),
  { minLength: 10, maxLength: 35, size: 'max' },
);

test('the balance always equals what was bought less what was delivered', async () => {
  const relay = await startRelay();

  const property = fc.asyncProperty(stepsArbitrary, async (steps) => {
    const wallet = await relay.createWallet();
    const receiptIndexes = new Set();
    const deliveryCounts = CALLS.map(() => 0);

    for (const { receiptIndex, callIndex, concurrency, scenario } of steps) {
      if (receiptIndex !== undefined) {
        await wallet.postPurchase(`dev:credits_50:${wallet.userId}-${receiptIndex}`);
        receiptIndexes.add(receiptIndex);
      } else {
        const { path, body } = CALLS[callIndex];
        relay.provider.setScenario(scenario);
        const responses = await Promise.all(
          Array.from({ length: concurrency }, () =>
            wallet.post(path, body, { key: `${callIndex}` }),
          ),
        );
        deliveryCounts[callIndex] += countStatuses(responses)[200] ?? 0;
      }

      const deliveredCredits = CALLS.map(
        ({ cost }, index) => cost * Math.ceil(deliveryCounts[index] / DELIVERIES_PER_CHARGE),
      ).reduce((total, credits) => total + credits);
      expect(await wallet.getCredits()).toBe(receiptIndexes.size * 50 - deliveredCredits);
    }
  });

  await fc.assert(property, { seed: 20270111, numRuns: 15 });
});

test('concurrent purchases, charges and refunds on one wallet lose no update', async () => {
  const relay = await startRelay();
  const wallet = await relay.createWallet();
  relay.provider.setScenario('serverError');

  const responses = await Promise.all(
    Array.from({ length: 120 }, (_, index) =>
      index % 40 === 10
        ? wallet.postPurchase(`dev:credits_50:${randomUUID()}`)
        : wallet.postCoach(),
    ),
  );

  expect(countStatuses(responses)[500]).toBeUndefined();
  expect(await wallet.getCredits()).toBe(150);
});
