import { setTimeout } from 'node:timers/promises';

import multipart from '@fastify/multipart';
import type { ProviderConfig } from '@sotto/relay';
import {
  askRequestSchema,
  coachRequestSchema,
  languageCodeSchema,
  MAX_AUDIO_BYTES,
  reviewRequestSchema,
} from '@sotto/shared';
import fastify, { type FastifyInstance } from 'fastify';
import { z } from 'zod';

import { composeAnswer } from './compose-answer';
import { composeReview } from './compose-review';
import { composeCrisisSession, composeSession } from './compose-session';
import { REPLY_TEMPLATES } from './templates';

export const SCENARIOS = [
  'success',
  'serverError',
  'rateLimited',
  'slow',
  'refusal',
  'malformed',
  'crisis',
] as const;
type Scenario = (typeof SCENARIOS)[number];

const SLOW_SCENARIO_DELAY_MS = 8000;

export interface StandInProvider {
  /** Accepts more hooks until `start` is called. */
  server: FastifyInstance;
  /** Listens on a free loopback port, and returns the settings that point the relay at it. */
  start(): Promise<ProviderConfig>;
  getScenario(): Scenario;
  setScenario(scenario: Scenario): void;
}

const completionRequestSchema = z.object({
  messages: z.tuple([z.object({ content: z.string() }), z.object({ content: z.string() })]),
  response_format: z.object({
    json_schema: z.object({ name: z.enum(['session', 'answer', 'review']) }),
  }),
});

/** An OpenAI-compatible API that composes its replies from the request, with no model. */
export function createStandInProvider(): StandInProvider {
  const server = fastify({ forceCloseConnections: true });
  let scenario: Scenario = 'success';
  const transcriptCounts = new Map<string, number>();

  server.register(multipart, {
    attachFieldsToBody: 'keyValues',
    limits: { fileSize: MAX_AUDIO_BYTES },
  });

  server.addHook('preHandler', async (_request, reply) => {
    if (scenario === 'slow') await setTimeout(SLOW_SCENARIO_DELAY_MS, undefined, { ref: false });
    if (scenario === 'serverError') {
      return reply.status(500).send({ error: { message: 'Server error', code: 'server_error' } });
    }
    if (scenario === 'rateLimited') {
      const error = { message: 'Rate limit reached', code: 'rate_limit_exceeded' };
      return reply.status(429).send({ error });
    }
  });

  server.post('/v1/audio/transcriptions', (request) => {
    if (scenario === 'malformed') return {};
    // A transcription model has no way to refuse other than an empty transcript.
    if (scenario === 'refusal') return { text: '' };
    const { language } = z.object({ language: languageCodeSchema }).parse(request.body);
    const { transcripts } = REPLY_TEMPLATES[language];
    const transcriptCount = transcriptCounts.get(language) ?? 0;
    transcriptCounts.set(language, transcriptCount + 1);
    return { text: transcripts[transcriptCount % transcripts.length] };
  });

  server.post('/v1/chat/completions', (request) => {
    const content = JSON.stringify(composeOutput(request.body, scenario === 'crisis'));
    const message =
      scenario === 'refusal'
        ? { content: null, refusal: 'I cannot help with that.' }
        : { content: scenario === 'malformed' ? content.slice(0, -2) : content, refusal: null };
    return {
      object: 'chat.completion',
      choices: [{ index: 0, finish_reason: 'stop', message: { role: 'assistant', ...message } }],
    };
  });

  return {
    server,
    start: async () => ({
      baseUrl: `${await server.listen({ host: '127.0.0.1', port: 0 })}/v1`,
      apiKey: 'stand-in',
      chatModel: 'stand-in-chat',
      transcriptionModel: 'stand-in-transcription',
      transcriptionLanguageField: 'language',
    }),
    getScenario: () => scenario,
    setScenario(nextScenario) {
      scenario = nextScenario;
    },
  };
}

function composeOutput(body: unknown, isCrisis: boolean): object {
  const { messages, response_format: format } = completionRequestSchema.parse(body);
  const data: unknown = JSON.parse(messages[1].content.replace(/<\/?diary_data>/g, ''));
  switch (format.json_schema.name) {
    case 'session': {
      const request = coachRequestSchema.parse(data);
      return { ...(isCrisis ? composeCrisisSession(request) : composeSession(request)), isCrisis };
    }
    case 'answer':
      return { ...composeAnswer(askRequestSchema.parse(data)), isCrisis };
    case 'review':
      return { ...composeReview(reviewRequestSchema.parse(data)), isCrisis };
  }
}
