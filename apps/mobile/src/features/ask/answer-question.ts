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
  type Session,
} from '@sotto/shared';

import { fetchAllEntries, type Runtime } from '@/runtime';
import { readAskMessagesBefore, saveAnswer } from '@/storage/ask-messages';
import { readSessions, SESSION_PREFIX } from '@/storage/sessions';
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

  const prepared = await prepareRequest(runtime, input);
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

async function prepareRequest(
  runtime: Runtime,
  { question, scope }: AnswerInput,
): Promise<PreparedAskRequest | null> {
  const { store, services } = runtime;
  const [profile, entries, sessions, askMessages] = await Promise.all([
    readProfile(store),
    fetchAllEntries(runtime),
    fetchAllSessions(runtime),
    readAskMessagesBefore(store, question, CONTEXT_MESSAGE_COUNT),
  ]);
  return buildAskRequest({
    question: question.text,
    scope,
    records: { entries, sessions, askMessages },
    focus: buildFocus(profile),
    // "Yesterday" keeps its meaning when the question is retried on a later day.
    referenceDayKey: getTimestampDayKey(question.createdAt),
    weekStartsOn: services.system.getLocale().weekStartsOn,
  });
}

function fetchAllSessions({ store, queryClient }: Runtime): Promise<Session[]> {
  return queryClient.fetchQuery({
    queryKey: ['allSessions'],
    queryFn: () => readSessions(store),
    meta: { keyPrefixes: [SESSION_PREFIX] },
    structuralSharing: false,
  });
}
