import type { CoachReply } from '../api';
import type { DayKey, Timestamp } from '../calendar';
import type { Entry, RecurringPhrase, Session, Skill } from '../diary';
import { detectCrisisLanguage } from '../safety';
import { filterExactQuotes } from './exact-quotes';
import { listReadyEntries } from './ready-entries';

interface SessionInput {
  id: string;
  /** When `entries` were read, so that an edit made during the call counts as a later edit. */
  createdAt: Timestamp;
  dayKey: DayKey;
  skill: Skill;
  entries: readonly Entry[];
  recurringPhrases: RecurringPhrase[];
  reply: CoachReply;
}

export function createSession(input: SessionInput): Session {
  const { id, createdAt, dayKey, skill, recurringPhrases, reply } = input;
  const entries = listReadyEntries(input.entries);
  return {
    id,
    dayKey,
    createdAt,
    entryIds: entries.map((entry) => entry.id),
    reflection: reply.reflection,
    tryItem: reply.tryItem,
    noticeItem: reply.noticeItem,
    quotes: filterExactQuotes(reply.quotes, entries),
    summary: reply.summary,
    topics: reply.topics,
    recurringPhrases,
    isCrisis: reply.isCrisis || entries.some((entry) => detectCrisisLanguage(entry.text)),
    skill,
    creditsCharged: reply.creditsCharged,
  };
}
