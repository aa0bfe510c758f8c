import {
  askReplySchema,
  coachReplySchema,
  MAX_ASK_ANSWER_LENGTH,
  MAX_EARLIER_REVIEW_LENGTH,
  MAX_SUMMARY_LENGTH,
  reviewReplySchema,
} from '@sotto/shared';
import { expect, test } from 'vitest';

import { buildCompletion } from '../../test/provider';
import { startRelayWithWallet } from '../../test/relay';
import { buildAskRequest, buildCoachRequest, buildReviewRequest } from '../../test/requests';

const ROUTES = [
  { path: '/v1/coach', body: buildCoachRequest(), replySchema: coachReplySchema },
  { path: '/v1/ask', body: buildAskRequest(), replySchema: askReplySchema },
  { path: '/v1/review', body: buildReviewRequest(), replySchema: reviewReplySchema },
];

const startTrial = () => startRelayWithWallet({ isInTrial: true });

test.each(ROUTES)('$path replies as the app expects', async ({ path, body, replySchema }) => {
  const { wallet } = await startTrial();

  const response = await wallet.post(path, body);

  expect(replySchema.parse(response.body)).toEqual(response.body);
});

test.each(ROUTES)("$path passes on the model's crisis flag", async ({ path, body }) => {
  const { wallet, provider } = await startTrial();
  provider.setScenario('crisis');

  expect((await wallet.post(path, body)).body.isCrisis).toBe(true);
});

test.each(ROUTES)('$path asks for a schema that strict mode accepts', async ({ path, body }) => {
  const { wallet, provider } = await startTrial();

  await wallet.post(path, body);

  const { strict, schema } = provider.requests[0].response_format.json_schema;
  expect(strict).toBe(true);
  expect(schema).toMatchObject({
    type: 'object',
    additionalProperties: false,
    required: Object.keys(schema.properties),
  });
  expect(JSON.stringify(schema)).not.toMatch(/minLength|maxLength/);
});

test('tells the provider not to store the request', async () => {
  const { wallet, provider } = await startTrial();

  await wallet.postCoach();

  expect(provider.requests[0].store).toBe(false);
});

test('does not retry a failed call to the provider', async () => {
  const { wallet, provider } = await startTrial();
  provider.replaceReplies((reply) => reply.status(500).send());

  await wallet.postCoach();

  expect(provider.requests).toHaveLength(1);
});

test.each([
  ['summary', MAX_SUMMARY_LENGTH, ROUTES[0]],
  ['tryItem', MAX_SUMMARY_LENGTH, ROUTES[0]],
  ['answer', MAX_ASK_ANSWER_LENGTH, ROUTES[1]],
  ['text', MAX_EARLIER_REVIEW_LENGTH, ROUTES[2]],
])(
  'shortens `%s` to the %i characters that a later request allows',
  async (field, limit, route) => {
    const { wallet, provider } = await startTrial();
    const { body: output } = await wallet.post(route.path, route.body);
    const completion = buildCompletion({ ...output, [field]: 'It rained. '.repeat(1000) });
    provider.replaceReplies((reply) => reply.send(completion));

    const response = await wallet.post(route.path, route.body);

    expect(response.body[field].length).toBeLessThanOrEqual(limit);
  },
);

test('logs the kind and the reason of a report', async () => {
  const { wallet, logLines } = await startTrial();
  const report = { kind: 'answer', reason: 'harmful' };

  const response = await wallet.post('/v1/reports', report);

  expect(response.status).toBe(204);
  expect(logLines.map((line) => JSON.parse(line))).toContainEqual(expect.objectContaining(report));
});
