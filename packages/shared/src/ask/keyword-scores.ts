import { foldForMatching } from '../text';
import type { Keyword } from './keywords';

type RelationTest = (index: number, nearbyIndex: number) => boolean;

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
  const foldedTexts = texts.map(foldForMatching);
  const scores = new Float64Array(texts.length);
  let isSubjectFound = keywords.every((keyword) => keyword.isGeneric);

  for (const { isGeneric, occursIn } of keywords) {
    const matchIndexes: number[] = [];
    foldedTexts.forEach((text, index) => {
      if (occursIn(text)) matchIndexes.push(index);
    });
    const matchCount = matchIndexes.length;
    const rarity = Math.log(1 + (texts.length - matchCount + 0.5) / (matchCount + 0.5));
    const weight = isGeneric ? rarity * GENERIC_KEYWORD_WEIGHT : rarity;
    isSubjectFound ||= matchCount > 0 && !isGeneric;

    shareWithNeighbors(matchIndexes, areRelated).forEach((share, index) => {
      scores[index] = (scores[index] ?? 0) + weight * share;
    });
  }
  return isSubjectFound ? scores : scores.fill(0);
}

/** Returns each text's share of a keyword, by index. Several matching neighbors do not add up. */
function shareWithNeighbors(matchIndexes: number[], areRelated: RelationTest): Map<number, number> {
  const sharesByIndex = new Map<number, number>();
  for (const index of matchIndexes) {
    sharesByIndex.set(index, 1);
    for (let target = index - NEIGHBOR_DISTANCE; target <= index + NEIGHBOR_DISTANCE; target += 1) {
      if (!sharesByIndex.has(target) && areRelated(index, target)) {
        sharesByIndex.set(target, NEIGHBOR_SHARE);
      }
    }
  }
  return sharesByIndex;
}
