import type { Vocabulary } from '../languages/vocabularies';

/** Tells whether folded text holds one of a word's forms. */
export type WordMatcher = (foldedText: string) => boolean;

/** A shorter stem begins too many unrelated words: "car" in "career". */
const MIN_PARTIAL_STEM_LENGTH = 4;

/**
 * `indexOf` runs natively on the phone, while tokenizing would be interpreted. So the text is
 * scanned for the first letters of each form, and only the words found there are stemmed.
 */
export function createWordMatcher(forms: string[], vocabulary: Vocabulary): WordMatcher {
  // Japanese words and emoji have no spaces around them, so they match anywhere.
  if (!forms.every((form) => isLetterAt(form, 0))) {
    return (text) => forms.some((form) => text.includes(form));
  }
  const prefixes = listScanPrefixes(forms, vocabulary);
  const isForm = createFormTest(forms, vocabulary);

  return (text) => {
    // This runs for every entry, and an interpreter allocates an iterator for each `for...of`.
    for (let index = 0; index < prefixes.length; index += 1) {
      const prefix = prefixes[index] ?? '';
      let start = text.indexOf(prefix);
      while (start !== -1) {
        let end = start + prefix.length;
        if (vocabulary.hasCompounds || !isLetterAt(text, start - 1)) {
          while (isLetterAt(text, start - 1)) start -= 1;
          while (isLetterAt(text, end)) end += 1;
          if (isForm(text.slice(start, end))) return true;
        }
        start = text.indexOf(prefix, end);
      }
    }
    return false;
  };
}

/** No prefix begins with another, so that no word is examined twice. */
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

/** A word that begins with a long stem passes too, as does a compound that contains one. */
function createFormTest(forms: string[], vocabulary: Vocabulary): (word: string) => boolean {
  const stems = forms.map(vocabulary.stem);
  const longStems = stems.filter((stem) => stem.length >= MIN_PARTIAL_STEM_LENGTH);
  const resultsByWord = new Map<string, boolean>();

  const testWord = (word: string): boolean =>
    longStems.some((stem) =>
      vocabulary.hasCompounds ? word.includes(stem) : word.startsWith(stem),
    ) || stems.includes(vocabulary.stem(word));

  return (word) => {
    if (!resultsByWord.has(word)) resultsByWord.set(word, testWord(word));
    return resultsByWord.get(word) === true;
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
