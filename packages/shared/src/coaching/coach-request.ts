import {
  MAX_COACH_ENTRY_COUNT,
  MAX_COACH_TEXT_LENGTH,
  MAX_EARLIER_SESSION_COUNT,
  MAX_SUMMARY_LENGTH,
  type CoachRequest,
} from '../api';
import { getTimestampClockTime, type DayKey } from '../calendar';
import { hasUnchangedSources, type Entry, type Profile, type Session } from '../diary';
import { shortenText, shortenToBudget } from '../text/text-budget';
import { buildFocus } from './focus';
import { listReadyEntries } from './ready-entries';
import { findRecurringPhrases } from './recurring-phrases';

interface CoachRequestInput {
  profile: Profile;
  dayKey: DayKey;
  dayEntries: readonly Entry[];
  /**
   * The entries of the recurring-phrase window and of the days of `earlierSessions`. A session's
   * entry that is missing here counts as deleted.
   */
  earlierEntries: readonly Entry[];
  earlierSessions: readonly Session[];
}

export function buildCoachRequest(input: CoachRequestInput): CoachRequest {
  const { profile, dayKey, earlierEntries } = input;
  const dayEntries = listReadyEntries(input.dayEntries).slice(-MAX_COACH_ENTRY_COUNT);
  if (dayEntries.length === 0) {
    throw new RangeError(`dayEntries must hold a ready entry, received none for ${dayKey}`);
  }

  const entries = dayEntries.map(({ createdAt, text }) => ({
    time: getTimestampClockTime(createdAt),
    text,
  }));
  return {
    focus: buildFocus(profile),
    dayKey,
    entries: shortenToBudget(entries, MAX_COACH_TEXT_LENGTH),
    earlierSessions: summarizeEarlierSessions(input),
    recurringPhrases: findRecurringPhrases({ dayEntries, earlierEntries, lang: profile.lang }),
  };
}

function summarizeEarlierSessions({
  dayKey,
  earlierEntries,
  earlierSessions,
}: CoachRequestInput): CoachRequest['earlierSessions'] {
  const entriesById = new Map(earlierEntries.map((entry) => [entry.id, entry]));
  return earlierSessions
    .filter((session) => session.dayKey < dayKey && hasUnchangedSources(session, entriesById))
    .sort((left, right) => (left.dayKey < right.dayKey ? -1 : 1))
    .slice(-MAX_EARLIER_SESSION_COUNT)
    .map((session) => ({
      dayKey: session.dayKey,
      summary: shortenText(session.summary, MAX_SUMMARY_LENGTH),
      tryItem: shortenText(session.tryItem, MAX_SUMMARY_LENGTH),
    }));
}
