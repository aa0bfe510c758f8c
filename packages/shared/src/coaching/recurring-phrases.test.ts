import { expect, test } from 'vitest';

import { buildEntry } from '../../test/diary-builders';
import { MAX_RECURRING_PHRASE_COUNT } from '../api';
import { shiftDayKey } from '../calendar';
import type { Entry } from '../diary';
import type { LanguageCode } from '../languages';
import { findRecurringPhrases, RECURRING_PHRASE_WINDOW_DAYS } from './recurring-phrases';

const DAY_KEY = '2027-01-11';

function findPhrases(dayText: string, earlierEntries: Entry[], lang: LanguageCode = 'en') {
  return findRecurringPhrases({ dayEntries: [buildEntry(DAY_KEY, dayText)], earlierEntries, lang });
}

/** Puts each of `earlierTexts` on a day of its own. */
function findPhraseTexts(dayText: string, earlierTexts: string[], lang: LanguageCode = 'en') {
  const entries = earlierTexts.map((text, index) =>
    buildEntry(shiftDayKey(DAY_KEY, -1 - index), text),
  );
  return findPhrases(dayText, entries, lang).map((phrase) => phrase.text);
}

test('lists the distinct days of a phrase, oldest first', () => {
  const phrases = findPhrases('I said yes again before I had looked.', [
    buildEntry('2027-01-08', 'Said yes again to the late shift.'),
    buildEntry('2027-01-05', 'Of course I said yes again.'),
    buildEntry('2027-01-05', 'Cross that I said yes again, really.'),
  ]);

  expect(phrases).toEqual([
    { text: 'said yes again', dayKeys: ['2027-01-05', '2027-01-08', DAY_KEY] },
  ]);
});

test('matches across case and accents, and returns the wording of the day', () => {
  const earlierTexts = ['the CAFE TERRACE was full', 'a cafe terrace in the rain'];

  expect(findPhraseTexts('Sat on the Café terrace.', earlierTexts)).toEqual(['Café terrace']);
});

test.each<[LanguageCode, string, string, string]>([
  ['es', 'Hoy tengo el cuello cargado.', 'Sigo con el cuello cargado', 'cuello cargado'],
  ['fr', 'J’ai la nuque raide ce soir.', 'Levée avec la nuque raide.', 'nuque raide'],
  ['de', 'Ich habe schlecht geschlafen.', 'Sehr schlecht geschlafen!', 'schlecht geschlafen'],
  ['pt', 'Dei uma volta na praia.', 'Uma volta na praia ajudou.', 'volta na praia'],
  ['it', 'Ho dormito male stanotte.', 'Anche lui ha dormito male.', 'dormito male'],
  ['ja', '今日は仕事を引き受けた。', '疲れているのに仕事を引き受けた。', '仕事を引き受けた'],
])('finds a phrase in %s', (lang, dayText, earlierText, expected) => {
  expect(findPhraseTexts(dayText, [earlierText, earlierText], lang)).toEqual([expected]);
});

test.each<[LanguageCode, string]>([
  ['en', 'I think that it was a bit of a thing, you know, at the end of the day.'],
  ['en', 'I don’t know, I’m not really sure.'],
  ['es', 'Bueno, la verdad es que creo que un poco.'],
  ['fr', 'Je pense que c’est vraiment un peu ça.'],
  ['de', 'Ich glaube, das ist eigentlich ein bisschen so.'],
  ['pt', 'Acho que é tipo um pouco assim.'],
  ['it', 'Penso che sia proprio un po’ così.'],
  ['ja', '今日は本当にそんな気がすると思う。'],
])('finds nothing in %s filler: %s', (lang, text) => {
  expect(findPhraseTexts(text, [text, text, text], lang)).toEqual([]);
});

test('ignores a two-word phrase that occurs on only one earlier day', () => {
  expect(findPhraseTexts('The kitchen table.', ['A kitchen table.'])).toEqual([]);
});

test('returns one of several overlapping variants', () => {
  const text = 'Walked by the old river bridge.';

  expect(findPhraseTexts(text, [text, text])).toEqual(['Walked by the old river bridge']);
});

test('does not join words across sentences', () => {
  const text = 'Rain. Coffee.';

  expect(findPhraseTexts(text, [text, text])).toEqual([]);
});

test('does not count a negated phrase as its opposite', () => {
  const earlierText = 'I didn’t sleep deeply.';

  expect(findPhraseTexts('Now I sleep deeply.', [earlierText, earlierText])).toEqual([]);
});

test('puts the phrase with the most days first', () => {
  const text = 'Burnt toast. Stiff neck.';

  expect(findPhraseTexts(text, [text, text, 'Stiff neck.'])).toEqual(['Stiff neck', 'Burnt toast']);
});

test('limits the number of phrases', () => {
  const text = 'Burnt toast. Stiff neck. Late bus. Cold office. Loud neighbours.';

  expect(findPhraseTexts(text, [text, text])).toHaveLength(MAX_RECURRING_PHRASE_COUNT);
});

test('counts the first day of the window', () => {
  const entry = buildEntry(shiftDayKey(DAY_KEY, -RECURRING_PHRASE_WINDOW_DAYS), 'Said yes again.');

  expect(findPhrases('Said yes again.', [entry])).toHaveLength(1);
});

test.each([
  [
    'before the window',
    buildEntry(shiftDayKey(DAY_KEY, -RECURRING_PHRASE_WINDOW_DAYS - 1), 'Said yes again.'),
  ],
  ['of the same day', buildEntry(DAY_KEY, 'Said yes again.')],
  ['of a later day', buildEntry('2027-01-12', 'Said yes again.')],
  [
    'that was edited',
    buildEntry('2027-01-10', 'Said yes again.', { editedAt: '2027-01-10T10:00:00Z' }),
  ],
  ['with crisis language', buildEntry('2027-01-10', 'Said yes again. I want to kill myself.')],
])('ignores an entry %s', (_, entry) => {
  expect(findPhrases('Said yes again.', [entry])).toEqual([]);
});

test('takes no phrase from an entry of the day with crisis language', () => {
  expect(findPhraseTexts('Said yes again. I want to kill myself.', ['Said yes again.'])).toEqual(
    [],
  );
});

test('keeps the spaces between Latin words in a Japanese phrase', () => {
  const text = 'New Yorkの会議。';

  expect(findPhraseTexts(text, [text, text], 'ja')).toEqual(['New Yorkの会議']);
});
