import { foldText } from '../text';
import type { Keyword } from './keywords';

interface KeywordMatches {
  keyword: Keyword;
  /** Maps the index of each text that has the keyword to a strength between 0 and 1. */
  matches: Map<number, number>;
}

type RelationTest = (index: number, nearbyIndex: number) => boolean;

/** BM25's k1. It is low, so that matching another keyword counts for more than a repeat. */
const MATCH_SATURATION = 0.3;
const GENERIC_KEYWORD_WEIGHT = 0.5;

/** A text often continues one near it without naming the subject again. */
const NEIGHBOR_OFFSETS = [-2, -1, 1, 2];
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
    const rarity = Math.log(1 + (texts.length - matches.size + 0.5) / (matches.size + 0.5));
    const weight = keyword.isGeneric ? rarity * GENERIC_KEYWORD_WEIGHT : rarity;
    isSubjectFound ||= matches.size > 0 && !keyword.isGeneric;

    shareWithNeighbors(matches, areRelated).forEach((strength, index) => {
      scores[index] = (scores[index] ?? 0) + weight * strength;
    });
  }
  return isSubjectFound ? scores : scores.fill(0);
}

function findMatches(texts: string[], keywords: Keyword[]): KeywordMatches[] {
  const results = keywords.map((keyword) => ({ keyword, matches: new Map<number, number>() }));
  // Each text is folded and scanned in turn, so that no second copy of the diary is held.
  texts.forEach((text, index) => {
    const foldedText = foldText(text);
    for (const { keyword, matches } of results) {
      const count = keyword.countMatches(foldedText);
      if (count > 0) matches.set(index, count / (count + MATCH_SATURATION));
    }
  });
  return results;
}

/** A text keeps its strongest claim to a keyword, so that a run of repeats does not add up. */
function shareWithNeighbors(
  matches: ReadonlyMap<number, number>,
  areRelated: RelationTest,
): Map<number, number> {
  const strengths = new Map(matches);
  matches.forEach((strength, index) => {
    const share = strength * NEIGHBOR_SHARE;
    for (const offset of NEIGHBOR_OFFSETS) {
      const nearbyIndex = index + offset;
      if (areRelated(index, nearbyIndex) && share > (strengths.get(nearbyIndex) ?? 0)) {
        strengths.set(nearbyIndex, share);
      }
    }
  });
  return strengths;
}
