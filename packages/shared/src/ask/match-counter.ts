import type { Vocabulary } from '../languages/vocabularies';

/** Counts one word's forms in folded text. A word that only contains the stem counts in part. */
export type MatchCounter = (foldedText: string) => number;

/** A shorter stem begins too many unrelated words: "car" in "career". */
const MIN_PARTIAL_STEM_LENGTH = 4;
const PARTIAL_MATCH_WEIGHT = 0.5;

/** Japanese words and emoji have no spaces around them, so they match anywhere. */
export function createMatchCounter(forms: string[], vocabulary: Vocabulary): MatchCounter {
  if (forms.every((form) => isLetterAt(form, 0))) return createWordCounter(forms, vocabulary);
  return (text) => forms.reduce((count, form) => count + text.split(form).length - 1, 0);
}

/**
 * `indexOf` runs natively on the phone, while tokenizing would be interpreted. So the text is
 * scanned for the first letters of each form, and only the words found there are stemmed.
 */
function createWordCounter(forms: string[], vocabulary: Vocabulary): MatchCounter {
  const prefixes = listScanPrefixes(forms, vocabulary);
  const weighWord = createWordWeigher(forms, vocabulary);

  return (text) => {
    let count = 0;
    for (const prefix of prefixes) {
      let start = text.indexOf(prefix);
      while (start !== -1) {
        let end = start + prefix.length;
        if (vocabulary.hasCompounds || !isLetterAt(text, start - 1)) {
          while (isLetterAt(text, start - 1)) start -= 1;
          while (isLetterAt(text, end)) end += 1;
          count += weighWord(text.slice(start, end));
        }
        start = text.indexOf(prefix, end);
      }
    }
    return count;
  };
}

/** No prefix begins with another, so that no word is counted twice. */
function listScanPrefixes(forms: string[], { stem }: Vocabulary): string[] {
  const prefixes = forms.flatMap((form) => {
    // A stem's last letter can differ from the word's: "babi" for "baby".
    const formStem = stem(form);
    const length = formStem.length > 4 ? 4 : 3;
    return [form.slice(0, length), formStem.slice(0, length)];
  });
  return [...new Set(prefixes)].filter(
    (prefix) => !prefixes.some((other) => other !== prefix && prefix.startsWith(other)),
  );
}

function createWordWeigher(forms: string[], vocabulary: Vocabulary): (word: string) => number {
  const stems = forms.map(vocabulary.stem);
  const longStems = stems.filter((stem) => stem.length >= MIN_PARTIAL_STEM_LENGTH);
  const weightsByWord = new Map<string, number>();

  const computeWeight = (word: string): number => {
    if (stems.includes(vocabulary.stem(word))) return 1;
    const isPartialMatch = longStems.some((stem) =>
      vocabulary.hasCompounds ? word.includes(stem) : word.startsWith(stem),
    );
    return isPartialMatch ? PARTIAL_MATCH_WEIGHT : 0;
  };

  return (word) => {
    const weight = weightsByWord.get(word) ?? computeWeight(word);
    weightsByWord.set(word, weight);
    return weight;
  };
}

/** True for a-z, 0-9 and the alphabets from U+00DF to U+1FFF. A regex would be slower here. */
function isLetterAt(foldedText: string, index: number): boolean {
  const code = foldedText.charCodeAt(index);
  return (
    (code >= 0x61 && code <= 0x7a) ||
    (code >= 0x30 && code <= 0x39) ||
    (code >= 0xdf && code <= 0x1fff)
  );
}
