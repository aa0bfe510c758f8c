import type { Keyword } from './keywords';

// BM25, tuned so that matching several keywords counts for more than repeating one.
const TERM_SATURATION = 0.3;
const LENGTH_NORMALIZATION = 0.2;
const IDF_EXPONENT = 0.75;

/**
 * Scores each of `foldedTexts` from 0 to 1, where 1 is the best match. Every score is 0 when the
 * question names a subject and only its generic words were found.
 */
export function scoreByKeywords(foldedTexts: string[], keywords: Keyword[]): number[] {
  const scores = foldedTexts.map(() => 0);
  const meanLength = foldedTexts.reduce((sum, text) => sum + text.length, 0) / foldedTexts.length;
  let isSubjectFound = keywords.every((keyword) => keyword.isGeneric);

  for (const keyword of keywords) {
    const counts = foldedTexts.map(keyword.countMatches);
    const matchCount = counts.filter((count) => count > 0).length;
    const idf = Math.log(1 + (counts.length - matchCount + 0.5) / (matchCount + 0.5));
    const weight = idf ** IDF_EXPONENT;
    isSubjectFound ||= matchCount > 0 && !keyword.isGeneric;

    counts.forEach((count, index) => {
      if (count === 0) return;
      const relativeLength = (foldedTexts[index]?.length ?? 0) / meanLength;
      const lengthFactor = 1 - LENGTH_NORMALIZATION + LENGTH_NORMALIZATION * relativeLength;
      const score = (weight * count) / (count + TERM_SATURATION * lengthFactor);
      scores[index] = (scores[index] ?? 0) + score;
    });
  }

  const bestScore = scores.reduce((best, score) => Math.max(best, score), 0);
  return scores.map((score) => (isSubjectFound && score > 0 ? score / bestScore : 0));
}
