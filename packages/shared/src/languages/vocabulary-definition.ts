/** What one language contributes to matching words. Words are in their ordinary spelling. */
export interface VocabularyDefinition {
  stopWords: readonly string[];
  stem: (word: string) => string;
}
