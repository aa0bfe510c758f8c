import type { AskRequest, CoachRequest, ReviewRequest } from '@sotto/shared';

export const TRANSCRIPT = 'I said yes again before I had looked at my week.';

export function buildCoachReply({ entries }: CoachRequest) {
  const quotes = entries.map((entry) => entry.text.slice(0, 60));
  return {
    reflection: `You said ${quotes.map((quote) => `“${quote}”`).join(' and ')} today.`,
    tryItem: 'Take one breath before you answer.',
    noticeItem: 'What your shoulders do first.',
    quotes,
    summary: `Summary of ${quotes.join(' ')}`.slice(0, 400),
    topics: ['work'],
    isCrisis: false,
  };
}

/** Repeats and cites every entry that it was sent. */
export function buildAskReply({ entries }: AskRequest) {
  return {
    answer: `You wrote: ${entries.map((entry) => entry.text).join(' ')}`,
    citedDayKeys: entries.map((entry) => entry.dayKey),
    isCrisis: false,
  };
}

export function buildReviewReply({ kind, days }: ReviewRequest) {
  return {
    text: `A ${kind} of ${days.length} days.`,
    themes: ['Saying yes', 'The river'],
    isCrisis: false,
  };
}
