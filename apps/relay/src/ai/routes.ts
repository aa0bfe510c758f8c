import multipart from '@fastify/multipart';
import {
  askRequestSchema,
  coachRequestSchema,
  CREDIT_COSTS,
  getTranscriptionCost,
  reviewRequestSchema,
  type AskReply,
  type CoachReply,
  type ReviewReply,
  type TranscribeReply,
} from '@sotto/shared';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';

import type { RelayContext } from '../context';
import { createRateLimitHook } from '../http/rate-limit';
import { RelayError } from '../http/relay-error';
import { createPaidCallRunner, paidCallHeadersSchema as headers } from '../wallet/paid-call';
import { createUploadReader } from './audio-upload';
import { MAX_AUDIO_SECONDS, measureAudio } from './measure-audio';
import { buildAskPrompt } from './prompts/ask';
import { buildCoachPrompt } from './prompts/coach';
import type { Prompt } from './prompts/prompt';
import { buildReviewPrompt } from './prompts/review';

export const aiRoutes: FastifyPluginAsyncZod<RelayContext> = async (app, context) => {
  const { provider, limits } = context;
  const runPaidCall = createPaidCallRunner(app, context);
  const readUpload = createUploadReader(limits.audioBufferBytes);
  const limitPaidCalls = createRateLimitHook(app, 'rate_limited', {
    max: limits.paidCallsPerMinute,
    timeWindow: '1 minute',
    keyGenerator: (request) => request.userId,
  });
  app.addHook('preParsing', limitPaidCalls);
  await app.register(multipart);

  function createCompletionCall<Output>(
    prompt: Prompt<Output>,
  ): (signal: AbortSignal) => Promise<{ result: Output }> {
    return async (signal) => ({ result: await provider.completePrompt(prompt, signal) });
  }

  app.post(
    '/transcribe',
    { schema: { headers } },
    async (request, reply): Promise<TranscribeReply> => {
      const { lang, bytes } = await readUpload(request, reply);
      const { file, durationSeconds } = await measureAudio(bytes);
      return runPaidCall(reply, {
        operation: 'transcribe',
        cost: getTranscriptionCost(durationSeconds),
        async callProvider(signal) {
          const transcript = await provider.transcribeAudio(file, lang, signal);
          if (transcript.text === '') throw new RelayError('no_speech', 'audio holds no speech');
          const finalCost = getDecodedAudioCost(transcript.durationSeconds ?? durationSeconds);
          return { result: { text: transcript.text }, finalCost };
        },
      });
    },
  );

  app.post(
    '/coach',
    { schema: { headers, body: coachRequestSchema } },
    (request, reply): Promise<CoachReply> =>
      runPaidCall(reply, {
        operation: 'coach',
        cost: CREDIT_COSTS.session,
        callProvider: createCompletionCall(buildCoachPrompt(request.body)),
      }),
  );

  app.post(
    '/ask',
    { schema: { headers, body: askRequestSchema } },
    (request, reply): Promise<AskReply> =>
      runPaidCall(reply, {
        operation: 'ask',
        cost: CREDIT_COSTS.ask,
        callProvider: createCompletionCall(buildAskPrompt(request.body)),
      }),
  );

  app.post(
    '/review',
    { schema: { headers, body: reviewRequestSchema } },
    (request, reply): Promise<ReviewReply> =>
      runPaidCall(reply, {
        operation: 'review',
        cost: request.body.kind === 'week' ? CREDIT_COSTS.weekReview : CREDIT_COSTS.monthReview,
        callProvider: createCompletionCall(buildReviewPrompt(request.body)),
      }),
  );
};

/**
 * Prices the duration that the provider decoded, which a file's header can understate. The cap on
 * a recording's cost does not cover audio that a correct header would have had refused.
 */
function getDecodedAudioCost(durationSeconds: number): number {
  return durationSeconds > MAX_AUDIO_SECONDS
    ? Math.ceil(durationSeconds / 60) * CREDIT_COSTS.transcriptionMinute
    : getTranscriptionCost(durationSeconds);
}
