import { expect, test } from 'vitest';

import { buildEntry } from '../../test/diary-builders';
import type { CoachReply } from '../api';
import { sessionSchema, type Entry } from '../diary';
import { createSession } from './create-session';

const DAY_KEY = '2027-01-11';
const ENTRY = buildEntry(DAY_KEY, 'I said yes again.');

function createFromReply(reply: Partial<CoachReply>, entries: Entry[] = [ENTRY]) {
  return createSession({
    id: 'session-1',
    createdAt: `${DAY_KEY}T21:00:00.000Z`,
    dayKey: DAY_KEY,
    skill: 'boundaries',
    entries,
    recurringPhrases: [],
    reply: {
      reflection: 'A reflection.',
      tryItem: 'Pause.',
      noticeItem: 'Your breath.',
      quotes: [],
      summary: 'Agreed quickly.',
      topics: ['work'],
      isCrisis: false,
      creditsCharged: 3,
      ...reply,
    },
  });
}

test('stores the reply as a valid session', () => {
  expect(sessionSchema.parse(createFromReply({}))).toMatchObject({
    reflection: 'A reflection.',
    tryItem: 'Pause.',
    noticeItem: 'Your breath.',
    summary: 'Agreed quickly.',
    isCrisis: false,
    creditsCharged: 3,
  });
});

test.each(['Said yes', 'said yes once more', '', ' '])('drops the inexact quote "%s"', (quote) => {
  expect(createFromReply({ quotes: [quote, 'said yes'] }).quotes).toEqual(['said yes']);
});

test('keeps a repeated quote once', () => {
  expect(createFromReply({ quotes: ['yes', 'yes'] }).quotes).toEqual(['yes']);
});

test('lists only ready entries as its sources', () => {
  const entries = [ENTRY, buildEntry(DAY_KEY, '', { status: 'pending' })];

  expect(createFromReply({}, entries).entryIds).toEqual([ENTRY.id]);
});

test('is a crisis when the model flags it', () => {
  expect(createFromReply({ isCrisis: true }).isCrisis).toBe(true);
});

test('is a crisis when an entry has crisis language that the model missed', () => {
  expect(createFromReply({}, [buildEntry(DAY_KEY, 'I want to kill myself.')]).isCrisis).toBe(true);
});
