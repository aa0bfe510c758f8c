import { foldForMatching, type CoachReply, type CoachRequest } from '@sotto/shared';

import { REPLY_TEMPLATES } from './templates';
import { findTopics, joinParagraphs, listQuotes, scoreSalience } from './text';

type SessionText = Omit<CoachReply, 'isCrisis' | 'creditsCharged'>;

export function composeSession({ focus, entries, recurringPhrases }: CoachRequest): SessionText {
  const { session, skills } = REPLY_TEMPLATES[focus.lang];
  const { question, tryItem, noticeItem } = skills[focus.skill];
  const texts = entries.map(({ text }) => text);
  const [phrase] = recurringPhrases;

  const candidates = listQuotes(texts);
  const firstQuote =
    candidates.find(
      (quote) => phrase && foldForMatching(quote).includes(foldForMatching(phrase.text)),
    ) ?? candidates[0];
  const [secondQuote] = candidates
    .filter((quote) => quote !== firstQuote)
    .sort((left, right) => scoreSalience(right, focus.lang) - scoreSalience(left, focus.lang));
  const isPhraseExact = phrase && texts.some((text) => text.includes(phrase.text));
  const quotes = [firstQuote, secondQuote, isPhraseExact ? phrase.text : undefined];

  const firstParagraph = [
    session.formatOpening(firstQuote),
    phrase ? session.formatRecurrence(phrase.text, phrase.dayKeys.length) : session.elaboration,
  ];
  const secondParagraph = [secondQuote && session.formatConnection(secondQuote), question];
  return {
    reflection: joinParagraphs([firstParagraph, secondParagraph], focus.lang),
    tryItem,
    noticeItem,
    quotes: [...new Set(quotes)].filter((quote) => quote !== undefined),
    summary: session.formatSummary(firstQuote),
    topics: findTopics(texts.join('\n'), focus.lang).map(({ keyword }) => keyword),
  };
}

export function composeCrisisSession({ focus }: CoachRequest): SessionText {
  return { ...REPLY_TEMPLATES[focus.lang].crisis, quotes: [], topics: [] };
}
