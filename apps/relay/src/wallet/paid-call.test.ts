import { expect, test } from 'vitest';

import { countStatuses, createClient } from '../../test/client';
import { startRelay, startRelayWithWallet } from '../../test/relay';
import { buildAskRequest, buildCoachRequest, buildReviewRequest } from '../../test/requests';

test.each([
  ['a session', 3, '/v1/coach', buildCoachRequest()],
  ['a question', 1, '/v1/ask', buildAskRequest()],
  ['a weekly review', 5, '/v1/review', buildReviewRequest('Rain.', 'week')],
  ['a monthly review', 10, '/v1/review', buildReviewRequest('Rain.', 'month')],
])('%s costs %i', async (_name, cost, path, body) => {
  const { wallet } = await startRelayWithWallet({ credits: 10 });

  const response = await wallet.post(path, body);

  expect(response.body.creditsCharged).toBe(cost);
  expect(await wallet.getCredits()).toBe(10 - cost);
});

test('leaves the credits unchanged during the trial', async () => {
  const { wallet } = await startRelayWithWallet({ credits: 10, isInTrial: true });

  const response = await wallet.postCoach();

  expect(response.body.creditsCharged).toBe(0);
  expect(await wallet.getCredits()).toBe(10);
});

test('responds with 402 and the shortfall, without calling the provider', async () => {
  const { wallet, provider } = await startRelayWithWallet({ credits: 2 });

  const response = await wallet.postCoach();

  expect(response).toMatchObject({
    status: 402,
    body: { code: 'insufficient_credits', shortfall: { requiredCredits: 3, credits: 2 } },
  });
  expect(provider.requests).toEqual([]);
});

test('lets exactly 10 of 200 concurrent calls on two instances spend 30 credits', async () => {
  const [first, second] = [await startRelay(), await startRelay()];
  const wallet = await first.createWallet({ credits: 30 });
  const clients = [wallet, createClient(second.url, wallet.token)];

  const responses = await Promise.all(
    Array.from({ length: 200 }, (_, index) => clients[index % 2].postCoach()),
  );

  expect(countStatuses(responses)).toEqual({ 200: 10, 402: 190 });
  expect(await wallet.getCredits()).toBe(0);
});

test('holds no database connection while it waits for the provider', async () => {
  const { wallet, provider } = await startRelayWithWallet(
    { credits: 60 },
    { environment: { DATABASE_POOL_SIZE: '1' } },
  );
  const releaseReplies = provider.holdReplies();

  const calls = Array.from({ length: 20 }, () => wallet.postCoach());
  await provider.waitForRequests(20);
  releaseReplies();

  expect(countStatuses(await Promise.all(calls))).toEqual({ 200: 20 });
});
