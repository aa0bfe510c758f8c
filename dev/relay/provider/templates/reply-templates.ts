import type { ReviewRequest, Skill } from '@sotto/shared';

export interface Topic {
  /** For a session's `topics`. */
  keyword: string;
  /** For a review's `themes`. */
  theme: string;
  pattern: RegExp;
}

/** The model-written sentences from which the stand-in provider composes one language's replies. */
export interface ReplyTemplates {
  transcripts: string[];
  /** The first, second and third citation of a paragraph. */
  citations: ((date: string, quote: string) => string)[];
  /** Marks a sentence about the speaker's own feelings or wishes. */
  reflectivePattern: RegExp;
  session: {
    formatOpening(quote: string): string;
    elaboration: string;
    formatRecurrence(phrase: string, dayCount: number): string;
    formatConnection(quote: string): string;
    formatSummary(quote: string): string;
  };
  crisis: { reflection: string; tryItem: string; noticeItem: string; summary: string };
  skills: Record<Skill, { question: string; tryItem: string; noticeItem: string }>;
  ask: {
    match: string;
    noMatch: string;
    /** Question words, date words and other common words, separated by spaces. */
    ignoredWords: string;
    wherePattern: RegExp;
    /** A proper noun next to a preposition or particle of place. */
    placeNamePattern: RegExp;
  };
  review: {
    opening: Record<ReviewRequest['kind'], string>;
    contrast: string;
    closing: Record<ReviewRequest['kind'], string>;
    defaultTheme: string;
  };
  topics: Topic[];
}
