import type { LanguageCode } from '@sotto/shared';
import OpenAI from 'openai';

import type { ProviderConfig } from '../config';
import { RelayError } from '../http/relay-error';
import type { Prompt } from './prompts/prompt';

/** Far above the longest reply, because a reasoning model's hidden tokens count too. */
const MAX_COMPLETION_TOKENS = 8000;

/** A provider's 400 for audio that it cannot decode has no stable `code` or `param`. */
const UNDECODABLE_AUDIO_PATTERN = /(audio|media) file|file format/i;

interface Transcript {
  text: string;
  /** The provider's own measure of the audio, when it reports one. */
  durationSeconds?: number;
}

/** Both methods throw a `RelayError` whose code is `audio_unreadable` or starts with `provider_`. */
export interface AiProvider {
  transcribeAudio(file: File, lang: LanguageCode, signal: AbortSignal): Promise<Transcript>;
  completePrompt<Output>(prompt: Prompt<Output>, signal: AbortSignal): Promise<Output>;
}

export function createAiProvider(config: ProviderConfig): AiProvider {
  // The client's debug log prints prompts, and a retry would outlast the app's own timeout.
  const client = new OpenAI({
    baseURL: config.baseUrl,
    apiKey: config.apiKey,
    maxRetries: 0,
    logLevel: 'off',
  });

  return {
    async transcribeAudio(file, lang, signal) {
      const languageField =
        config.transcriptionLanguageField === 'languages'
          ? { languages: [lang] }
          : { language: lang };
      try {
        // No `prompt`: on silence, models echo it as the transcript.
        const { text, usage } = await client.audio.transcriptions.create(
          { file, model: config.transcriptionModel, response_format: 'json', ...languageField },
          { signal },
        );
        const durationSeconds = usage?.type === 'duration' ? usage.seconds : undefined;
        return { text: text.trim(), durationSeconds };
      } catch (error) {
        // The app uploads a recording again after every `provider_` error, without a limit.
        if (isUndecodableAudioError(error)) {
          throw new RelayError('audio_unreadable', 'The AI provider cannot decode audio');
        }
        throw convertProviderError(error);
      }
    },

    async completePrompt({ instructions, data, output }, signal) {
      try {
        const { choices } = await client.chat.completions.create(
          {
            model: config.chatModel,
            messages: [
              { role: 'system', content: instructions },
              { role: 'user', content: data },
            ],
            response_format: output.responseFormat,
            max_completion_tokens: MAX_COMPLETION_TOKENS,
            store: false,
          },
          { signal },
        );
        return output.schema.parse(JSON.parse(readCompletedContent(choices[0])));
      } catch (error) {
        throw convertProviderError(error);
      }
    },
  };
}

function readCompletedContent(choice: OpenAI.ChatCompletion.Choice | undefined): string {
  if (choice?.message.refusal || choice?.finish_reason === 'content_filter') {
    throw new RelayError('provider_refused', 'The model refused the request');
  }
  if (!choice?.message.content || choice.finish_reason === 'length') {
    throw new RelayError('provider_failed', 'The completion is empty or reached the token limit');
  }
  return choice.message.content;
}

function isUndecodableAudioError(error: unknown): boolean {
  return error instanceof OpenAI.BadRequestError && UNDECODABLE_AUDIO_PATTERN.test(error.message);
}

function convertProviderError(cause: unknown): RelayError {
  if (cause instanceof RelayError) return cause;
  // A 429 can be the operator's exhausted quota, which says nothing about the user's credits.
  if (cause instanceof OpenAI.RateLimitError) {
    return new RelayError('provider_busy', 'The AI provider responded with 429', { cause });
  }
  return new RelayError('provider_failed', 'The AI provider gave no valid reply', { cause });
}
