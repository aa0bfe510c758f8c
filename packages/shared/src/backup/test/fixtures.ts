import type { AskMessage, DiaryRecords, Entry, Review, Session } from '../../diary';
import type { ExportSource } from '../serialize-export';

const DAY_KEY = '2026-03-09';
const CREATED_AT = '2026-03-09T21:04:00.000+01:00';

export function buildEntry(overrides: Partial<Entry> = {}): Entry {
  return {
    id: 'entry-1',
    dayKey: DAY_KEY,
    createdAt: CREATED_AT,
    editedAt: null,
    source: 'text',
    text: 'Walked by the river.',
    status: 'ready',
    audioPath: null,
    durationSeconds: null,
    lang: 'en',
    ...overrides,
  };
}

export function buildSession(overrides: Partial<Session> = {}): Session {
  return {
    id: 'session-1',
    dayKey: DAY_KEY,
    createdAt: CREATED_AT,
    entryIds: ['entry-1'],
    reflection: 'You made time for the river.',
    tryItem: 'Leave ten minutes early.',
    noticeItem: 'When you slow down.',
    quotes: ['the river'],
    summary: 'A walk.',
    topics: ['walking'],
    recurringPhrases: [{ text: 'the river', dayKeys: ['2026-03-02', DAY_KEY] }],
    isCrisis: false,
    skill: 'presence',
    creditsCharged: 3,
    ...overrides,
  };
}

export function buildReview(overrides: Partial<Review> = {}): Review {
  return {
    id: 'review-1',
    kind: 'week',
    periodStart: '2026-06-01',
    periodEnd: '2026-06-07',
    text: 'A slower week.',
    themes: ['rest'],
    entryIds: ['entry-1'],
    isCrisis: false,
    createdAt: CREATED_AT,
    ...overrides,
  };
}

export function buildAskMessage(overrides: Partial<AskMessage> = {}): AskMessage {
  return {
    id: 'message-1',
    role: 'user',
    text: 'Where did I walk?',
    citedDayKeys: [],
    entryIds: [],
    questionId: null,
    isCrisis: false,
    createdAt: CREATED_AT,
    ...overrides,
  };
}

export function buildRecords(overrides: Partial<DiaryRecords> = {}): DiaryRecords {
  return { entries: [], sessions: [], reviews: [], askMessages: [], ...overrides };
}

export function buildExportSource(records: Partial<DiaryRecords> = {}): ExportSource {
  return {
    records: buildRecords(records),
    profile: {
      installId: '3f2b8c1e-5d4a-4e6f-9a7b-0c1d2e3f4a5b',
      lang: 'de',
      skill: 'presence',
      goals: ['Sleep earlier'],
      introText: 'I teach.',
      firstUseAt: CREATED_AT,
      onboarded: true,
    },
    reminderSetting: { enabled: true, time: '21:00', weekdays: [1, 3] },
    exportedAt: CREATED_AT,
  };
}

export function buildDayOneEntry(overrides = {}) {
  return {
    uuid: '0A1B2C3D4E5F60718293A4B5C6D7E8F9',
    creationDate: '2024-06-01T10:00:00Z',
    timeZone: 'Europe/Lisbon',
    text: 'Took the tram\\.',
    ...overrides,
  };
}

export function serializeDayOneJournal(entries: unknown[]): string {
  return JSON.stringify({ metadata: { version: '1.0' }, entries }, null, 2);
}
