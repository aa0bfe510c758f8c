import {
  buildAskRequest,
  buildFocus,
  detectCrisisLanguage,
  filterSentDayKeys,
  formatTimestamp,
  getTimestampDayKey,
  type AskMessage,
  type AskRequestOptions,
  type PreparedAskRequest,
  type Weekday,
} from '@sotto/shared';

import type { Runtime } from '@/runtime';
import { readAskMessagesBefore, saveAnswer } from '@/storage/ask-messages';
import { readAllReadyEntries } from '@/storage/entries';
import type { RecordStore } from '@/storage/record-store';
import { readAllSessions } from '@/storage/sessions';
import { readProfile } from '@/storage/settings';

// Holds the exchanges that a follow-up carries, with room for unanswered questions between them.
const CONTEXT_MESSAGE_COUNT = 20;

export interface AnswerInput {
  question: AskMessage;
  scope: AskRequestOptions['scope'];
}

export function createQuestion({ services }: Runtime, text: string): AskMessage {
  return {
    id: services.system.createId(),
    role: 'user',
    text,
    citedDayKeys: [],
    entryIds: [],
    questionId: null,
    isCrisis: detectCrisisLanguage(text),
    createdAt: formatTimestamp(new Date()),
  };
}

/** Answers a saved question and saves the answer. With no entry to send, it makes no call. */
export async function answerQuestion(runtime: Runtime, input: AnswerInput): Promise<AskMessage> {
  const { question } = input;
  const answer: AskMessage = {
    id: runtime.services.system.createId(),
    role: 'coach',
    text: '',
    citedDayKeys: [],
    entryIds: [],
    questionId: question.id,
    isCrisis: question.isCrisis,
    // Taken before the entries are read, so that an edit during the call counts as a later edit.
    createdAt: formatTimestamp(new Date()),
  };

  const { weekStartsOn } = runtime.services.system.getLocale();
  const prepared = await readAskRequest(runtime.store, input, weekStartsOn);
  if (prepared) {
    // The saved question's id is the idempotency key, so a retry after a kill is charged once.
    const reply = await runtime.relay.requestAnswer(prepared.request, question.id);
    answer.text = reply.answer;
    answer.citedDayKeys = filterSentDayKeys(reply.citedDayKeys, prepared.request);
    answer.entryIds = prepared.entryIds;
    answer.isCrisis ||= reply.isCrisis;
  }
  // The `recent` scope is offered by a no-match, which is already in the thread.
  if (prepared || input.scope === 'matching') await saveAnswer(runtime.store, question, answer);
  return answer;
}

/** Returns null when no entry matches. */
export async function readAskRequest(
  store: RecordStore,
  { question, scope }: AnswerInput,
  weekStartsOn: Weekday,
): Promise<PreparedAskRequest | null> {
  const [profile, entries, sessions, askMessages] = await Promise.all([
    readProfile(store),
    readAllReadyEntries(store),
    readAllSessions(store),
    readAskMessagesBefore(store, question, CONTEXT_MESSAGE_COUNT),
  ]);
  return buildAskRequest({
    question: question.text,
    scope,
    records: { entries, sessions, askMessages },
    focus: buildFocus(profile),
    // "Yesterday" keeps its meaning when the question is retried on a later day.
    referenceDayKey: getTimestampDayKey(question.createdAt),
    weekStartsOn,
  });
}

/** Reads the diary ahead of a question. After a failure, the question reads again and reports it. */
export async function preloadDiary(store: RecordStore): Promise<void> {
  await Promise.allSettled([readAllReadyEntries(store), readAllSessions(store)]);
}
