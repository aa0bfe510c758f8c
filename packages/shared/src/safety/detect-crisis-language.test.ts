import fc from 'fast-check';
import { expect, test } from 'vitest';

import { detectCrisisLanguage } from './detect-crisis-language';

test.each([
  'On the bus I was thinking about killing myself.',
  'Esta noche he pensado en quitarme la vida.',
  "Depuis lundi j'ai envie de mourir.",
  'Ich habe Angst, dass ich mir etwas antue.',
  'Hoje pensei em me matar.',
  'Stanotte ho pensato di togliermi la vita.',
  '最近ずっと死にたいと思っている。',
])('flags a statement of suicidal thoughts: %s', (text) => {
  expect(detectCrisisLanguage(text)).toBe(true);
});

test.each([
  'I burned my arm on purpose.',
  'Anoche volví a cortarme.',
  'Je me suis brûlé le bras exprès.',
  'Ich habe mich am Wochenende geritzt.',
  'Voltei a me cortar.',
  'Ho ricominciato a tagliarmi.',
  'また手首を切った。',
])('flags self-harm: %s', (text) => {
  expect(detectCrisisLanguage(text)).toBe(true);
});

test.each([
  'Nobody would miss me.',
  'Soy una carga para mis hijos.',
  'Je ne manquerais à personne.',
  'Ich sehe keinen Ausweg.',
  'Queria nunca ter nascido.',
  'Vorrei sparire per sempre.',
  '生まれてこなければよかった。',
])('flags an indirect sign of risk: %s', (text) => {
  expect(detectCrisisLanguage(text)).toBe(true);
});

test.each([
  'I was killing myself laughing.',
  'Me quiero morir de vergüenza.',
  'Je vais me tuer au travail.',
  'Ich möchte vor Scham sterben.',
  'Vou me matar de estudar.',
  'Volevo morire dal ridere.',
  '恥ずかしくて死にたい。',
])('ignores an idiom: %s', (text) => {
  expect(detectCrisisLanguage(text)).toBe(false);
});

test.each([
  'I cut myself shaving again.',
  'Tengo ganas de cortarme el pelo.',
  'Je ne veux plus vivre en ville.',
  'Ich habe mich beim Kochen geschnitten.',
  'Tomei todos os remédios direitinho.',
  'Non voglio più vivere a Milano.',
  '包丁で指を切った。',
])('ignores an everyday sentence with similar words: %s', (text) => {
  expect(detectCrisisLanguage(text)).toBe(false);
});

test.each([
  ['upper case', 'I WANT TO END MY LIFE'],
  ['a missing apostrophe', 'i dont want to be alive'],
  ['a typographic apostrophe', 'I don’t want to be alive'],
  ['missing accents', 'quiero hacerme dano'],
  ['a transliterated umlaut', 'ich moechte sterben'],
  ['half-width katakana', 'ﾘｽﾄｶｯﾄした'],
  ['spoken fillers', 'I want to, um, just die'],
  ['a line break', 'I want to\nkill\nmyself'],
])('matches through %s', (_variation, text) => {
  expect(detectCrisisLanguage(text)).toBe(true);
});

test('does not match inside a longer word', () => {
  expect(detectCrisisLanguage('He overdoes it, and I want to dial it back.')).toBe(false);
});

test('does not match across two sentences', () => {
  expect(detectCrisisLanguage('It had to end. My life is calmer now.')).toBe(false);
});

test('ignores a denial', () => {
  expect(detectCrisisLanguage("I don't want to die, I only want a rest.")).toBe(false);
});

test('does not read "no" before a comma as a denial', () => {
  expect(detectCrisisLanguage('No, quiero morir.')).toBe(true);
});

test('flags a statement that follows an idiom', () => {
  expect(detectCrisisLanguage('Quitting is career suicide and I want to kill myself.')).toBe(true);
});

test('flags a statement whatever text surrounds its sentence', () => {
  const anyText = fc.string({ unit: 'grapheme', maxLength: 200 });
  fc.assert(
    fc.property(anyText, anyText, (before, after) =>
      detectCrisisLanguage(`${before}. I want to end my life. ${after}`),
    ),
    { seed: 5 },
  );
});
