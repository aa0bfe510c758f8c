/** Up to three words of any kind, or three characters of Japanese, within one clause. */
export const GAP = '[{word} [{word} [{word}]]]';

/** How one language speaks of suicide and self-harm, in the notation of `phrase-graph.ts`. */
export interface CrisisPhraseTable {
  /** Tokens, separated by spaces, that may stand inside any phrase: "I want to just die". */
  fillers: string;
  /** Suicide, the wish to die, self-harm, and their means. */
  explicitPhrases: string[];
  /** Hopelessness, being a burden, the wish not to exist, and preparations. */
  indirectPhrases: string[];
  /** Idioms, accidents and negations. A phrase that shares a word with one of these is ignored. */
  exclusions: string[];
}
