import { expect, test } from 'vitest';

import { askRequestSchema } from '../api';
import { buildAskRequest, filterSentDayKeys } from './ask-request';

const lisbon = buildEntry('lisbon', '2027-03-01', 'Dinner in Lisbon.');
const laundry = buildEntry('laundry', '2027-03-20', 'Laundry.');

function buildEntry(id, dayKey, text) {
  return { id, dayKey, text, createdAt: `${dayKey}T12:00:00Z`, editedAt: null };
}

function buildExchange(number, answerFields = {}) {
  const createdAt = `2027-03-22T12:0${number}:00Z`;
  const shared = { createdAt, citedDayKeys: [], entryIds: [], questionId: null };
  return [
    { ...shared, id: `q${number}`, role: 'user', text: `Question ${number}` },
    {
      ...shared,
      id: `a${number}`,
      role: 'coach',
      text: `Answer ${number}`,
      questionId: `q${number}`,
      ...answerFields,
    },
  ];
}

function prepareRequest(question, records = {}, scope = 'matching') {
  return buildAskRequest({
    question,
    scope,
    records: { entries: [laundry, lisbon], sessions: [], askMessages: [], ...records },
    focus: { lang: 'en', skill: 'clarity', goals: [], introText: null },
    referenceDayKey: '2027-03-24',
  });
}

test('returns null when no entry matches', () => {
  expect(prepareRequest('When did I renew my passport?')).toBeNull();
});

test('sends the recent entries, oldest first, whatever the question', () => {
  const { request } = prepareRequest('When did I renew my passport?', {}, 'recent');
  expect(request.entries).toEqual([
    { dayKey: '2027-03-01', text: 'Dinner in Lisbon.' },
    { dayKey: '2027-03-20', text: 'Laundry.' },
  ]);
});

test('carries the last three exchanges, oldest first', () => {
  const askMessages = [4, 1, 3, 2].flatMap((number) => buildExchange(number));
  expect(prepareRequest('laundry', { askMessages }).request.earlierExchanges).toEqual(
    [2, 3, 4].map((number) => ({ question: `Question ${number}`, answer: `Answer ${number}` })),
  );
});

test('leaves out an exchange in which nothing was found', () => {
  const askMessages = buildExchange(1, { text: '' });
  expect(prepareRequest('laundry', { askMessages }).request.earlierExchanges).toEqual([]);
});

test('shortens a long earlier answer to what the relay accepts', () => {
  const askMessages = buildExchange(1, { text: 'word '.repeat(1000) });
  const { request } = prepareRequest('laundry', { askMessages });
  expect(askRequestSchema.parse(request).earlierExchanges).toHaveLength(1);
});

test.each([
  ['deleted', [laundry]],
  ['edited', [laundry, { ...lisbon, text: 'Dinner.', editedAt: '2027-03-23T12:00:00Z' }]],
])('leaves out an exchange whose entry was %s', (_, entries) => {
  const askMessages = buildExchange(1, { entryIds: ['lisbon'] });
  expect(prepareRequest('laundry', { entries, askMessages }).request.earlierExchanges).toEqual([]);
});

test('sends a follow-up with the entries of the cited days only', () => {
  const askMessages = buildExchange(1, {
    entryIds: ['lisbon', 'laundry'],
    citedDayKeys: ['2027-03-01'],
  });
  expect(prepareRequest('And who was there?', { askMessages }).entryIds).toEqual(['lisbon']);
});

test.each([
  ['uses the topics of a session', ['lisbon'], ['lisbon']],
  ['ignores the topics of a session whose entry was deleted', ['lisbon', 'deleted'], undefined],
])('%s', (_, entryIds, expectedIds) => {
  const sessions = [
    { dayKey: '2027-03-01', createdAt: '2027-03-01T20:00:00Z', entryIds, topics: ['travel'] },
  ];
  expect(prepareRequest('Where did I travel?', { sessions })?.entryIds).toEqual(expectedIds);
});

test('keeps only citations of days that were sent, once each and oldest first', () => {
  const citedDayKeys = ['2027-03-20', '2027-03-05', 'soon', '2027-03-01', '2027-03-20'];
  expect(filterSentDayKeys(citedDayKeys, { entries: [laundry, lisbon] })).toEqual([
    '2027-03-01',
    '2027-03-20',
  ]);
});
