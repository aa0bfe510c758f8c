import type { Entry, Profile, Review, Session } from '../src/diary';

export const PROFILE: Profile = {
  installId: '0b0f7c1e-5d0c-4f0b-9a55-3f1c2d4e6a7b',
  lang: 'en',
  skill: 'boundaries',
  goals: ['Pause before I say yes'],
  introText: null,
  firstUseAt: '2026-01-01T09:00:00.000Z',
  onboarded: true,
};

let entryCount = 0;

export function buildEntry(dayKey: string, text: string, overrides: Partial<Entry> = {}): Entry {
  entryCount += 1;
  return {
    id: `entry-${entryCount}`,
    dayKey,
    createdAt: `${dayKey}T09:00:00.000Z`,
    editedAt: null,
    source: 'text',
    text,
    status: 'ready',
    audioPath: null,
    durationSeconds: null,
    lang: 'en',
    ...overrides,
  };
}

/** Returns a session written on the evening of `entry`, from that entry alone. */
export function buildSession(entry: Entry, overrides: Partial<Session> = {}): Session {
  return {
    id: `session-${entry.dayKey}`,
    dayKey: entry.dayKey,
    createdAt: `${entry.dayKey}T21:00:00.000Z`,
    entryIds: [entry.id],
    reflection: 'A reflection.',
    tryItem: 'Take a breath.',
    noticeItem: 'Your shoulders.',
    quotes: [],
    summary: `Summary of ${entry.dayKey}`,
    topics: [],
    recurringPhrases: [],
    isCrisis: false,
    skill: 'boundaries',
    creditsCharged: 3,
    ...overrides,
  };
}

export function buildReview(
  review: Pick<Review, 'kind' | 'periodStart' | 'periodEnd'> & Partial<Review>,
): Review {
  return {
    id: `${review.kind}-${review.periodStart}`,
    text: 'A review.',
    themes: [],
    entryIds: [],
    isCrisis: false,
    createdAt: `${review.periodEnd}T23:00:00.000Z`,
    ...review,
  };
}
