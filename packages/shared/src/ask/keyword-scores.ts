import { foldText } from '../text';
import type { Keyword } from './keywords';

interface KeywordMatches {
  keyword: Keyword;
  /** `strength` is between 0 and 1. */
  matches: { index: number; strength: number }[];
}

type RelationTest = (index: number, nearbyIndex: number) => boolean;

/** BM25's k1. It is low, so that matching another keyword counts for more than a repeat. */
const MATCH_SATURATION = 0.3;
const GENERIC_KEYWORD_WEIGHT = 0.5;

/** A text often continues one near it without naming the subject again. */
const NEIGHBOR_DISTANCE = 2;
const NEIGHBOR_SHARE = 0.6;

/**
 * Scores each of `texts` by the keywords in it and in related neighbors, rare ones counting
 * most. Every score is 0 when the question names a subject and only its generic words were found.
 */
export function scoreByKeywords(
  texts: string[],
  keywords: Keyword[],
  areRelated: RelationTest = () => false,
): Float64Array {
  const scores = new Float64Array(texts.length);
  let isSubjectFound = keywords.every((keyword) => keyword.isGeneric);

  for (const { keyword, matches } of findMatches(texts, keywords)) {
    const rarity = Math.log(1 + (texts.length - matches.length + 0.5) / (matches.length + 0.5));
    const weight = keyword.isGeneric ? rarity * GENERIC_KEYWORD_WEIGHT : rarity;
    isSubjectFound ||= matches.length > 0 && !keyword.isGeneric;

    const strengths = shareWithNeighbors(matches, texts.length, areRelated);
    for (let index = 0; index < scores.length; index += 1) {
      scores[index] = (scores[index] ?? 0) + weight * (strengths[index] ?? 0);
    }
  }
  return isSubjectFound ? scores : scores.fill(0);
}

function findMatches(texts: string[], keywords: Keyword[]): KeywordMatches[] {
  const results = keywords.map((keyword): KeywordMatches => ({ keyword, matches: [] }));
  // Each text is folded and scanned in turn, so that no second copy of the diary is held.
  texts.forEach((text, index) => {
    const foldedText = foldText(text);
    results.forEach(({ keyword, matches }) => {
      const count = keyword.countMatches(foldedText);
      if (count > 0) matches.push({ index, strength: count / (count + MATCH_SATURATION) });
    });
  });
  return results;
}

/** A text keeps its strongest claim to a keyword, so that a run of repeats does not add up. */
function shareWithNeighbors(
  matches: KeywordMatches['matches'],
  textCount: number,
  areRelated: RelationTest,
): Float64Array {
  const strengths = new Float64Array(textCount);
  for (const { index, strength } of matches) {
    for (let target = index - NEIGHBOR_DISTANCE; target <= index + NEIGHBOR_DISTANCE; target += 1) {
      if (target !== index && !areRelated(index, target)) continue;
      const claim = target === index ? strength : strength * NEIGHBOR_SHARE;
      if (claim > (strengths[target] ?? 0)) strengths[target] = claim;
    }
  }
  return strengths;
}
