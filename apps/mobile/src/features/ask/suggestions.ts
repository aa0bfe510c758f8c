import {
  getMonthRange,
  hasUnchangedSources,
  isDayInRange,
  listReadyEntries,
  parseDateRange,
  selectAskEntries,
  shiftDayKeyByMonths,
  type DayKey,
  type Entry,
  type LanguageCode,
  type Session,
  type Weekday,
} from '@sotto/shared';

import { i18n } from '@/i18n';
import { findLatestEntryDayKey, readEntriesInRange } from '@/storage/entries';
import type { RecordStore } from '@/storage/record-store';
import { readSessionsInRange } from '@/storage/sessions';

const MAX_SUGGESTION_COUNT = 3;
const PERIOD_NAMES = ['lastWeek', 'lastMonth', 'thisWeek', 'today'] as const;

interface SuggestionOptions {
  referenceDayKey: DayKey;
  lang: LanguageCode;
  weekStartsOn: Weekday;
  formatMonth: (dayKey: DayKey) => string;
}

/** Returns questions that the diary's last two months can answer, or null if it has no text. */
export async function readSuggestions(
  store: RecordStore,
  options: SuggestionOptions,
): Promise<string[] | null> {
  const endDayKey = findLatestEntryDayKey(store);
  if (!endDayKey) return null;
  const range = { ...getMonthRange(shiftDayKeyByMonths(endDayKey, -1)), endDayKey };
  const entries = listReadyEntries(await readEntriesInRange(store, range));
  if (entries.length === 0) return null;

  const hasEntries = (text: string): boolean => {
    const namedRange = parseDateRange({ ...options, text });
    return namedRange !== null && entries.some((entry) => isDayInRange(entry.dayKey, namedRange));
  };
  const recentQuestions = PERIOD_NAMES.map((name) => i18n.t(`ask.suggestions.${name}`)).filter(
    hasEntries,
  );
  const monthQuestion = i18n.t('ask.suggestions.month', { month: options.formatMonth(endDayKey) });
  const datedQuestions =
    recentQuestions.length > 0 ? recentQuestions : [monthQuestion].filter(hasEntries);
  const topicQuestions = suggestTopic(await readSessionsInRange(store, range), entries, options);
  return [...topicQuestions, ...datedQuestions].slice(0, MAX_SUGGESTION_COUNT);
}

/** Returns a question about the most frequent topic, or none. A crisis is never brought up. */
function suggestTopic(sessions: Session[], entries: Entry[], options: SuggestionOptions): string[] {
  const entriesById = new Map(entries.map((entry) => [entry.id, entry]));
  const topicsByDayKey = new Map(
    sessions
      .filter((session) => !session.isCrisis && hasUnchangedSources(session, entriesById))
      .map((session) => [session.dayKey, session.topics]),
  );
  const dayCountsByTopic = new Map<string, number>();
  for (const topic of [...topicsByDayKey.values()].flat()) {
    dayCountsByTopic.set(topic, (dayCountsByTopic.get(topic) ?? 0) + 1);
  }

  const question = [...dayCountsByTopic]
    .sort(([, leftCount], [, rightCount]) => rightCount - leftCount)
    .map(([topic]) => i18n.t('ask.suggestions.topic', { topic }))
    .find(
      (text) =>
        selectAskEntries({ ...options, question: text, entries, topicsByDayKey }).length > 0,
    );
  return question ? [question] : [];
}
