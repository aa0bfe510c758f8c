import { foldForMatching, splitGraphemes } from '../text';
import { parseSearchTerms } from './search-terms';

export interface HighlightSegment {
  text: string;
  isMatch: boolean;
}

/** Splits `text` into alternating plain and matching segments, which join to give `text` again. */
export function highlightMatches(text: string, query: string): HighlightSegment[] {
  // Folding changes lengths ("ｶﾞ" becomes "ガ"), so each character is folded on its own.
  const graphemes = splitGraphemes(text);
  const foldings = new Map(
    [...new Set(graphemes)].map((grapheme) => [grapheme, foldForMatching(grapheme)]),
  );
  const foldedGraphemes = graphemes.map((grapheme) => foldings.get(grapheme) ?? '');
  const matchMask = markMatches(foldedGraphemes.join(''), parseSearchTerms(query));

  const segments: HighlightSegment[] = [];
  let foldedIndex = 0;
  graphemes.forEach((grapheme, index) => {
    const foldedEnd = foldedIndex + (foldedGraphemes[index]?.length ?? 0);
    const isMatch = matchMask.slice(foldedIndex, foldedEnd).includes(true);
    const lastSegment = segments[segments.length - 1];
    if (lastSegment?.isMatch === isMatch) lastSegment.text += grapheme;
    else segments.push({ text: grapheme, isMatch });
    foldedIndex = foldedEnd;
  });
  return segments;
}

/** Returns, for each code unit of `foldedText`, whether it is part of one of `terms`. */
function markMatches(foldedText: string, terms: string[]): boolean[] {
  const mask = new Array<boolean>(foldedText.length).fill(false);
  for (const term of terms) {
    let index = foldedText.indexOf(term);
    while (index !== -1) {
      mask.fill(true, index, index + term.length);
      index = foldedText.indexOf(term, index + 1);
    }
  }
  return mask;
}
