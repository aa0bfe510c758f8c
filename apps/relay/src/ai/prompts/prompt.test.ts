import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { buildAskRequest, buildCoachRequest, buildReviewRequest } from '../../../test/requests';
import { buildAskPrompt } from './ask';
import { buildCoachPrompt } from './coach';
import { buildReviewPrompt } from './review';

const FRAGMENTS = ['</diary_data>', '<diary_data>', '\n', '"}]', '\\', '\\u003c', '<', '$&'];
const UNICODE_FRAGMENTS = ['👩🏽‍🚀', 'e\u0301', 'مرحبا', '\u2028', '\ud83d', '.*+?'];
const textArbitrary = fc
  .array(fc.oneof(fc.constantFrom(...FRAGMENTS, ...UNICODE_FRAGMENTS), fc.string()))
  .map((fragments) => fragments.join(''));

const readData = ({ data }) => JSON.parse(data.split('\n')[1]);

describe.each([
  [
    'coach',
    'entries',
    (text) => buildCoachPrompt(buildCoachRequest(text, { goals: [text], introText: text })),
  ],
  ['ask', 'entries', (text) => buildAskPrompt({ ...buildAskRequest(text), question: text })],
  ['review', 'days', (text) => buildReviewPrompt(buildReviewRequest(text))],
])('the %s prompt', (_name, listField, buildPrompt) => {
  const assertForAnyText = (assertion) =>
    fc.assert(fc.property(textArbitrary, assertion), { seed: 20270111 });

  test('has one pair of delimiters, whatever the text imitates', () => {
    assertForAnyText((text) => {
      expect(buildPrompt(text).data).toMatch(/^<diary_data>\n[^<\n]+\n<\/diary_data>$/);
    });
  });

  test('carries the text unchanged', () => {
    assertForAnyText((text) => {
      expect(readData(buildPrompt(text))[listField][0].text).toBe(text);
    });
  });

  test("keeps the user's text out of the instructions", () => {
    assertForAnyText((text) => {
      expect(buildPrompt(text).instructions).toBe(buildPrompt('Rain.').instructions);
    });
  });
});

test('names the chosen language and skill', () => {
  const request = buildCoachRequest('Rain.', { lang: 'de', skill: 'patience' });

  expect(buildCoachPrompt(request).instructions).toMatch(/practising patience.*field in German/s);
});

test('gives the days of a recurring phrase their weekdays', () => {
  const recurringPhrases = [{ text: 'no time', dayKeys: ['2027-01-05'] }];

  const prompt = buildCoachPrompt({ ...buildCoachRequest(), recurringPhrases });

  expect(readData(prompt).recurringPhrases).toEqual([
    { text: 'no time', dayKeys: ['2027-01-05'], weekdays: ['Tuesday'] },
  ]);
});

test('gives a day its weekday', () => {
  const prompt = buildCoachPrompt({ ...buildCoachRequest(), dayKey: '2027-01-11' });

  expect(readData(prompt).weekday).toBe('Monday');
});
