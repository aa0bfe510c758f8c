import { JAPANESE_CHARACTER, splitJapaneseWords } from './japanese-words';

const WORD_PATTERN = /[\p{L}\p{N}][\p{L}\p{N}\p{M}]*|\p{Extended_Pictographic}/gu;

/** Splits at apostrophes too, so that "l'étang" and "Anna's" give up their noun. */
export function splitWords(foldedText: string): string[] {
  const words = foldedText.match(WORD_PATTERN) ?? [];
  if (!JAPANESE_CHARACTER.test(foldedText)) return words;
  return words.flatMap(splitJapaneseWords);
}
