import type { AskRequest, Focus } from '../api';
import type { DayKey, Weekday } from '../calendar';
import { hasUnchangedSources, type AskMessage, type Entry, type Session } from '../diary';
import { sortEntriesWithText } from './ask-entry';
import { listEarlierExchanges } from './earlier-exchanges';
import { selectAskEntries } from './select-entries';
import { selectRecentEntries } from './select-recent-entries';

export interface AskRequestOptions {
  question: string;
  /** `recent` is for "look across recent days", after `matching` has found nothing. */
  scope: 'matching' | 'recent';
  records: {
    entries: readonly Entry[];
    sessions: readonly Session[];
    askMessages: readonly AskMessage[];
  };
  focus: Focus;
  referenceDayKey: DayKey;
  weekStartsOn?: Weekday;
}

export interface PreparedAskRequest {
  request: AskRequest;
  /** The answer's `entryIds`: the entries sent, and those that the earlier answers sent cited. */
  entryIds: string[];
}

/** Returns null when there is no entry to send, and so no call to make. */
export function buildAskRequest(options: AskRequestOptions): PreparedAskRequest | null {
  const { question, scope, records, focus, referenceDayKey, weekStartsOn } = options;
  const entriesById = new Map(records.entries.map((entry) => [entry.id, entry]));
  const exchanges = listEarlierExchanges(records.askMessages, entriesById);
  const citedEntryIds = [...exchanges].reverse().flatMap((exchange) => exchange.citedEntryIds);
  const topicsByDayKey = new Map(
    records.sessions
      .filter((session) => hasUnchangedSources(session, entriesById))
      .map((session) => [session.dayKey, session.topics]),
  );

  const selected =
    scope === 'recent'
      ? selectRecentEntries(records.entries)
      : selectAskEntries({
          question,
          entries: records.entries,
          referenceDayKey,
          lang: focus.lang,
          weekStartsOn,
          topicsByDayKey,
          priorityEntryIds: citedEntryIds,
          previousQuestion: exchanges[exchanges.length - 1]?.question,
        });
  if (selected.length === 0) return null;

  // The model reads a day's entries best in the order in which they were made.
  const oldestFirst = sortEntriesWithText(
    selected.map((entry) => ({ ...entry, createdAt: entriesById.get(entry.id)?.createdAt ?? '' })),
  );
  return {
    request: {
      focus,
      question,
      referenceDayKey,
      entries: oldestFirst.map(({ dayKey, text }) => ({ dayKey, text })),
      earlierExchanges: exchanges.map(({ question, answer }) => ({ question, answer })),
    },
    entryIds: [...new Set([...selected.map((entry) => entry.id), ...citedEntryIds])],
  };
}

/** Returns the cited days that `request` held, once each and oldest first. */
export function filterSentDayKeys(
  citedDayKeys: readonly string[],
  request: Pick<AskRequest, 'entries'>,
): DayKey[] {
  const sentDayKeys = new Set(request.entries.map((entry) => entry.dayKey));
  return [...sentDayKeys].filter((dayKey) => citedDayKeys.includes(dayKey)).sort();
}
