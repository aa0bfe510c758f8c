/** What one language contributes to matching words. Words are in their ordinary spelling. */
export interface VocabularyDefinition {
  stopWords: readonly string[];
  /** Words such as "go" and "thing", which help to rank entries but name no subject. */
  genericWords: readonly string[];
  /** Words such as "it" and "there", by which a question points at the previous answer. */
  referringWords: readonly string[];
  /** Conjunctions that continue the previous question when they open a new one. */
  continuationWords: readonly string[];
  /** Each group holds the forms of one word that `stem` does not bring together. */
  irregularForms: readonly (readonly string[])[];
  /** Takes a word folded by `foldForMatching`. */
  stem: (word: string) => string;
  /** True when a stem can sit inside a longer word, as "baum" does in "Apfelbaum". */
  hasCompounds: boolean;
}

/** Reads words separated by white space. */
export function parseWords(list: string): string[] {
  return list.trim().split(/\s+/);
}

/** Reads groups of words separated by commas. */
export function parseWordGroups(list: string): string[][] {
  return list.split(',').map(parseWords);
}
